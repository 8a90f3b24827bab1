import { type Company, createSearchTokens, normalizeSearchText } from '@orada/domain';

import { defineCallable } from '../core/defineFunction';
import { RefusalError } from '../core/RefusalError';
import { writeAuditEntry } from '../core/writeAuditEntry';
import { propagateCompany } from './propagateCompany';

export const saveCompany = defineCallable(
  'saveCompany',
  { callers: ['admin'], timeoutSeconds: 540 },
  async (context, { id, name, category }, admin) => {
    const { companies } = context.collections;
    const normalizedName = normalizeSearchText(name);

    const company = await context.runTransaction(async (transaction) => {
      const storedCompany = (await transaction.get(companies.doc(id))).data();
      if (storedCompany?.name === name && storedCompany.category === category) return storedCompany;

      const matches = await transaction.get(
        companies.where('normalizedName', '==', normalizedName),
      );
      const duplicate = matches.docs.find((document) => document.id !== id);
      if (duplicate) {
        throw new RefusalError('company_name_taken', `name is used by company ${duplicate.id}`, {
          name: duplicate.data().name,
        });
      }

      const savedCompany: Company = {
        id,
        name,
        category,
        normalizedName,
        searchTokens: createSearchTokens(name),
        createdAt: storedCompany?.createdAt ?? context.clock.now(),
      };
      transaction.set(companies.doc(id), savedCompany);
      writeAuditEntry(context, transaction, {
        action: storedCompany ? 'company_edited' : 'company_created',
        actorId: admin.id,
        subjectId: id,
      });
      return savedCompany;
    });

    // A replay runs this too, which completes an interrupted propagation.
    await propagateCompany(context, id);
    return company;
  },
);
