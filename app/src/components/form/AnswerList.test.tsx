import { screen } from '@testing-library/react-native';

import { buildQuestion, buildTemplate } from '../../../../dev/seed/builders';
import { pressButton } from '../../../../tests/support/form/formActions';
import { renderWithServices } from '../../../../tests/support/phone/renderWithServices';
import { AnswerList } from './AnswerList';

const PHOTO = { id: 'photo', questionId: 'shelf', source: 'library', takenAt: Date.now() };
const TEMPLATE = buildTemplate({
  sections: [
    { title: 'Service', questions: [buildQuestion({ id: 'clean', type: 'yes_no' })] },
    {
      title: 'Faults',
      questions: [
        buildQuestion({
          id: 'shelf',
          type: 'photo',
          visibleIf: { questionId: 'clean', equals: false },
        }),
      ],
    },
  ],
});

async function renderAnswers(answers, photos = []) {
  const loadUri = jest.fn(async () => 'file:///photo.jpg');
  await renderWithServices(
    <AnswerList template={TEMPLATE} answers={answers} photos={photos} loadUri={loadUri} />,
  );
  return loadUri;
}

test('leaves out a section whose questions are all hidden', async () => {
  await renderAnswers({ clean: true });
  expect(screen.getByRole('heading')).toHaveTextContent('Service');
});

test('opens a photo in the viewer, with its source', async () => {
  await renderAnswers({ clean: false, shelf: [PHOTO.id] }, [PHOTO]);
  await pressButton('Photo 1');
  expect(screen.getByText('Chosen from the library')).toBeOnTheScreen();
});

test('requests no URI for a photo that has not arrived', async () => {
  const photo = { ...PHOTO, isAwaitingUpload: true };
  const loadUri = await renderAnswers({ clean: false, shelf: [photo.id] }, [photo]);
  await pressButton('Photo 1');
  expect(screen.getByText('This photo has not arrived yet.')).toBeOnTheScreen();
  expect(loadUri).not.toHaveBeenCalled();
});
