import type * as en from '../en/jobForm';

export const jobForm: typeof en.jobForm = {
  paste: 'Yapıştır',
  clipboardEmpty: 'Yapıştırılacak bir şey yok. Önce kopyalayın.',
  coordinates: {
    label: 'Koordinatlar',
    hint: 'Haritayı kaydırarak işaretleyin veya 40.98412, 29.02631 gibi bir koordinat yapıştırın.',
    outsideTurkiye: 'Bu nokta Türkiye dışında. Önce enlemi yazdığınızdan emin olun.',
    errors: {
      empty: 'Haritayı kaydırarak konumu işaretleyin veya koordinatları girin.',
      invalid_format: 'Önce enlemi, sonra boylamı girin. Örnek: 40.98412, 29.02631.',
      out_of_range: 'Enlem en fazla 90, boylam en fazla 180 olabilir. Ondalıkları kontrol edin.',
    },
  },
};
