import { AggregateField, Firestore } from 'firebase-admin/firestore';

import { findMissingIndex } from './findMissingIndex';

const earnings = new Firestore({ projectId: 'demo-indexes' }).collection('earnings');
const paidEarnings = earnings.where('status', '==', 'paid');

const CONFIG = {
  indexes: [
    {
      collectionGroup: 'earnings',
      fields: [
        { fieldPath: 'status', order: 'ASCENDING' },
        { fieldPath: 'createdAt', order: 'DESCENDING' },
      ],
    },
  ],
  fieldOverrides: [{ collectionGroup: 'earnings', fieldPath: 'job', indexes: [] }],
};

test.each([
  ['one sort field', earnings.orderBy('paidAt', 'desc')],
  ['only equality filters', paidEarnings.where('exportId', '==', null)],
  ['the fields of a composite index', paidEarnings.orderBy('createdAt', 'desc')],
])('a query with %s has its index', (_description, query) => {
  expect(findMissingIndex(query.toProto(), CONFIG)).toBeNull();
});

test.each([
  ['status ASCENDING, createdAt ASCENDING', paidEarnings.where('createdAt', '>', 0)],
  [
    'status ASCENDING, amountMinor ASCENDING',
    paidEarnings.aggregate({ total: AggregateField.sum('amountMinor') }),
  ],
  ['job.title ASCENDING', earnings.where('job.title', '==', 'Moda')],
])('the missing index (%s) is reported', (expectedFields, query) => {
  expect(findMissingIndex(query.toProto(), CONFIG)).toBe(`earnings: ${expectedFields}`);
});
