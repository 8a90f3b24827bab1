import type * as en from '../en/submissions';

export const submissionRefusals: typeof en.submissionRefusals = {
  answers_invalid: 'Bazı yanıtlar eksik veya geçersiz. Formu kontrol edip yeniden gönderin.',
  answers_too_large:
    'Bir formdaki yanıtlar en fazla {{limit}}\u00a0kB olabilir. En uzun yanıtları kısaltın.',
  assignment_closed: 'Bu iş kapandığı için artık gönderim yapılamaz.',
  assignment_photo_limit:
    'Bu işte {{limit}} fotoğraf sınırına ulaşıldı. Formu gönderdikten sonra bu fotoğrafı tekrar deneyin.',
  fix_before_return:
    'Konumunuz düzeltme istenmeden önce kontrol edilmiş. İşletmeye gidip formu yeniden gönderin.',
  form_already_received:
    'Bu formun önceki bir hâli bize ulaştı. Sonraki değişiklikleriniz bu telefonda saklanıyor.',
  inspector_suspended:
    'Bu form gönderildiğinde hesabınız askıdaydı. Yanıtlarınız ve fotoğraflarınız bu telefonda saklanıyor.',
  location_mismatch: 'İşletmede olduğunuz doğrulanamadı. İşletmeye gidip yeniden gönderin.',
  low_accuracy: 'Konumunuz yeterince hassas değildi. Açık bir alana geçip yeniden gönderin.',
  mocked_fix:
    'Telefonunuz sahte bir konum bildirdi. Sahte konum uygulamalarını kapatıp yeniden gönderin.',
  photo_file_missing: 'Bu fotoğraf gönderilmedi ve artık bu telefonda yok. Yeniden çekin.',
  photo_has_metadata:
    'Bu fotoğrafın dosyasında saklanamayacak ek bilgiler var. Silip yeniden çekin.',
  photo_mismatch: 'Bir fotoğraf dosyası bozulmuş. Fotoğrafı silip yeniden çekin.',
  photo_not_jpeg: 'Bu dosya desteklenen bir fotoğraf değil. Silip yeniden çekin.',
  photo_store_refused: 'Bu fotoğraf yüklenemedi. Telefonunuzda duruyor, tekrar deneyebilirsiniz.',
  photo_too_large: 'Bir fotoğraf en fazla {{limit}}\u00a0MB olabilir. Bunu silip yeniden çekin.',
  proof_damaged:
    'Kayıtlı konum kontrolü okunamadı. Yanıtlarınız ve fotoğraflarınız güvende. İşletmeye gidip yeniden gönderin.',
  proof_expired:
    'Form, konum kontrolünden sonraki 24 saat içinde gönderilemedi. Yanıtlarınız ve fotoğraflarınız güvende. İşletmeye gidip yeniden gönderin.',
  stale_fix:
    'Konumunuz güncel değildi. Telefonunuzun tarih ve saatini kontrol edip işletmede yeniden gönderin.',
  submission_photo_limit:
    'Bir formda en fazla {{limit}} fotoğraf olabilir. Birkaçını silip yeniden gönderin.',
  window_ended:
    'Gönderdiğinizde ziyaret aralığı sona ermişti. Telefonunuzun tarih ve saatini kontrol edin veya ajanstan ek süre isteyin.',
  window_not_started:
    'Gönderdiğinizde ziyaret aralığı henüz başlamamıştı. Telefonunuzun tarih ve saatini kontrol edip bu aralıkta yeniden gönderin.',
};
