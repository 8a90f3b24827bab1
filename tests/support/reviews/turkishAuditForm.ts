import { buildTemplate } from '../../../dev/seed/builders';
import { defineQuestion, type DemoForm } from '../../../dev/seed/demo/forms/DemoForm';
import { PHOTO_NAMES } from '../../../dev/seed/photoFiles';

function listPhotoNames(photoCount: number) {
  return Array.from({ length: photoCount }, (_, index) => PHOTO_NAMES[index % PHOTO_NAMES.length]);
}

const answers = {
  isEntranceClean: true,
  entranceItems: ['Alışveriş sepeti', 'Engelli rampası', 'Haftalık broşür'],
  helpfulness: 4,
  temperature: 3.5,
  shelfNotes:
    'Süt ürünleri dolabının üst rafı boştu. Görevli, sevkiyatın öğleden sonra geleceğini söyledi.\nÜç yoğurdun etiketinde “<b>%50 İNDİRİM</b>” yazıyordu & kasada indirim uygulanmadı.',
  queueLength: '1–3 kişi',
};

/** Has every question type, every Turkish letter, text that looks like markup, and 60 photos. */
export const turkishAuditForm: DemoForm = {
  template: buildTemplate({
    name: 'Mağaza denetimi',
    sections: [
      {
        title: 'Giriş ve dış cephe',
        questions: [
          defineQuestion('isEntranceClean', 'yes_no', 'Giriş temiz ve ışıklı mıydı?'),
          defineQuestion('entranceItems', 'multi_choice', 'Girişte hangileri vardı?', {
            options: answers.entranceItems,
          }),
          defineQuestion('frontPhotos', 'photo', 'Dış cephe ve tabela', { maxPhotos: 20 }),
        ],
      },
      {
        title: 'İç mekân ve raflar',
        questions: [
          defineQuestion('helpfulness', 'rating', 'Çalışanlar ne kadar yardımcı oldu?'),
          defineQuestion('temperature', 'number', 'Soğutucunun göstergesi kaç °C?'),
          defineQuestion('shelfNotes', 'text', 'Raflarda dikkatinizi çeken bir şey oldu mu?'),
          defineQuestion('dairyPhotos', 'photo', 'Süt ürünleri rafları', { maxPhotos: 20 }),
          defineQuestion('deliPhotos', 'photo', 'Şarküteri reyonu', { maxPhotos: 20 }),
        ],
      },
      {
        title: 'Ödeme',
        questions: [
          defineQuestion('queueLength', 'single_choice', 'Kasada kaç kişi bekliyordu?', {
            options: ['Sıra yoktu', '1–3 kişi'],
          }),
          defineQuestion('tillPhotos', 'photo', 'Kasa alanı ve fiş', { maxPhotos: 20 }),
          defineQuestion('comments', 'text', 'Eklemek istedikleriniz', { required: false }),
        ],
      },
    ],
  }),
  answers: { good: answers, poor: answers },
  photosByQuestionId: {
    frontPhotos: listPhotoNames(5),
    dairyPhotos: listPhotoNames(20),
    deliPhotos: listPhotoNames(20),
    tillPhotos: listPhotoNames(15),
  },
};
