import { getDayEnd, getDayStart } from '@orada/domain';

import { fetchClientCsv } from '../../../app/src/services/reports/fetchClientCsv';
import { buildQuestion } from '../../../dev/seed/builders';
import { expectRefusal, server } from '../../../tests/support/server';

const FROM_DATE = '2026-03-10';
const TO_DATE = '2026-03-12';
const QUESTIONS = [
  buildQuestion({ id: 'greeted', type: 'yes_no' }),
  buildQuestion({ id: 'temperature', type: 'number' }),
  buildQuestion({ id: 'items', type: 'multi_choice', options: ['Süt, ayran', 'Yoğurt'] }),
  buildQuestion({ id: 'shelves', type: 'photo' }),
  buildQuestion({ id: 'note', type: 'text' }),
];

let admin;
let inspector;
let company;
let template;

beforeEach(async () => {
  admin = await server.seeder.addAdmin();
  inspector = await server.seeder.addInspector();
  company = await server.seeder.addCompany();
  template = await server.seeder.addTemplate({
    sections: [{ title: 'Raf', questions: QUESTIONS }],
  });
});

function addVisit(title, { status = 'approved', job = {}, ...submission } = {}) {
  return server.seeder.addAssignment(inspector.id, {
    status,
    job: { company, template, title, ...job },
    submission: { submittedAt: getDayStart(FROM_DATE), ...submission },
  });
}

function exportCsv({ caller = admin, ...overrides } = {}) {
  const input = {
    companyId: company.id,
    templateId: template.id,
    templateVersion: 1,
    fromDate: FROM_DATE,
    toDate: TO_DATE,
    language: 'tr',
    ...overrides,
  };
  const api = { call: (name, pageInput) => server.call(caller, name, pageInput) };
  return fetchClientCsv(api, input, {
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  });
}

async function listExportedTitles() {
  const lines = (await exportCsv()).split('\r\n').slice(1, -1);
  return lines.map((line) => line.split(';')[0]);
}

test('writes the job, the evidence and the answers, and nothing about the inspector', async () => {
  await addVisit('Çarşı', {
    submittedAt: Date.parse('2026-03-09T21:30Z'),
    answers: {
      greeted: false,
      temperature: -2.5,
      items: ['Süt, ayran', 'Yoğurt'],
      shelves: ['first', 'second'],
    },
  });
  expect((await exportCsv()).split('\r\n')).toEqual([
    '\uFEFFİş;Adres;Tarih;Saat;Uzaklık (m);Hassasiyet (m);Raf: greeted;Raf: temperature;Raf: items;Raf: shelves (fotoğraf sayısı);Raf: note',
    'Çarşı;Moda Cd. 42, Kadıköy;2026-03-10;00:30;80;30;Hayır;-2,5;Süt, ayran | Yoğurt;2;',
    '',
  ]);
});

test('keeps an answer that looks like a formula as text', async () => {
  await addVisit('Moda', { answers: { note: '=SUM(A1)' } });
  expect(await exportCsv()).toContain(`;"'=SUM(A1)"\r\n`);
});

test('includes both whole days of the range, in Türkiye time', async () => {
  await addVisit('before', { submittedAt: getDayStart(FROM_DATE) - 1 });
  await addVisit('last', { submittedAt: getDayEnd(TO_DATE) });
  await addVisit('first', { submittedAt: getDayStart(FROM_DATE) });
  await addVisit('after', { submittedAt: getDayEnd(TO_DATE) + 1 });
  expect(await listExportedTitles()).toEqual(['first', 'last']);
});

test('includes only approved visits of the company and the template version', async () => {
  await addVisit('matching');
  await addVisit('unreviewed', { status: 'submitted' });
  await addVisit('other company', { job: { company: await server.seeder.addCompany() } });
  await addVisit('other template', { job: { template: await server.seeder.addTemplate() } });
  await addVisit('other version', { job: { template: { ...template, version: 2 } } });
  expect(await listExportedTitles()).toEqual(['matching']);
});

test('joins pages without losing or repeating visits that have the same time', async () => {
  const titles = Array.from({ length: 51 }, (_, index) => `Branch ${index}`);
  await Promise.all(titles.map((title) => addVisit(title)));
  expect((await listExportedTitles()).sort()).toEqual(titles.sort());
});

test('refuses a range that ends before it starts', async () => {
  await expectRefusal(exportCsv({ toDate: '2026-03-09' }), 'invalid_input');
});

test('refuses an inspector', async () => {
  await expectRefusal(exportCsv({ caller: inspector }), 'not_permitted');
});
