import type * as en from '../en/companies';

export const companies: typeof en.companies = {
  title: 'Şirketler',
  search: 'Şirket ara',
  new: 'Yeni şirket',
  editTitle: 'Şirketi düzenle',
  add: 'Şirketi ekle',
  name: 'Şirket adı',
  nameHint: 'Tekliflerde şirketin adı değil, kategorisi görünür.',
  renameHint: 'Değişiklik mevcut işlere de yansır.',
  nameRequired: 'Şirketin adını girin.',
  category: 'Kategori',
  categoryRequired: 'Bir kategori seçin.',
  saved: '{{name}} kaydedildi.',
  emptyTitle: 'Henüz şirket yok',
  emptyMessage: 'Şubelerini denetlediğiniz müşterileri ekleyin.',
};

export const companyRefusals: typeof en.companyRefusals = {
  company_name_taken: '{{name}} adında bir şirket zaten kayıtlı.',
};
