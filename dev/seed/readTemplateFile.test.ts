import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildQuestion, buildTemplate } from './builders';
import { readTemplateFile } from './readTemplateFile';

const directory = mkdtempSync(join(tmpdir(), 'orada-template-'));

function writeTemplateFile(content: string): string {
  const path = join(directory, 'template.json');
  writeFileSync(path, content);
  return path;
}

afterAll(() => rmSync(directory, { recursive: true }));

test('reads the name and the sections', async () => {
  const { name, sections } = buildTemplate();
  const path = writeTemplateFile(JSON.stringify({ name, sections }));

  await expect(readTemplateFile(path)).resolves.toEqual({ name, sections });
});

test('names a file that does not exist', async () => {
  const path = join(directory, 'missing.json');

  await expect(readTemplateFile(path)).rejects.toThrow(`cannot load template file ${path}`);
});

test('reports a file that is not JSON', async () => {
  await expect(readTemplateFile(writeTemplateFile('name,type'))).rejects.toThrow('not valid JSON');
});

test('names the field that is missing', async () => {
  const path = writeTemplateFile('{ "name": "Audit", "sections": [{ "title": "Roof" }] }');

  await expect(readTemplateFile(path)).rejects.toThrow('sections.0.questions: Required');
});

test('names the question that could not be filled', async () => {
  const questions = [buildQuestion({ id: 'state', type: 'single_choice', options: [] })];
  const path = writeTemplateFile(
    JSON.stringify({ name: 'Audit', sections: [{ title: 'Roof', questions }] }),
  );

  await expect(readTemplateFile(path)).rejects.toThrow('question state: no_options');
});

test('warns of a question that depends on itself, and loads the file', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const visibleIf = { questionId: 'wired', equals: true };
  const questions = [
    buildQuestion({ id: 'lit', type: 'yes_no' }),
    buildQuestion({ id: 'wired', type: 'yes_no', visibleIf }),
  ];
  const path = writeTemplateFile(
    JSON.stringify({ name: 'Audit', sections: [{ title: 'Roof', questions }] }),
  );

  await readTemplateFile(path);

  expect(warn).toHaveBeenCalledWith(expect.stringContaining('question wired'));
});
