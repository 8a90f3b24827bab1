import type * as en from '../en/privacy';

export const privacy: typeof en.privacy = {
  title: 'Aydınlatma metni',
  heading: 'Verileriniz nasıl kullanılır?',
  introduction:
    '6698 sayılı Kişisel Verilerin Korunması Kanunu’nun (KVKK) 10. maddesi uyarınca hazırlanmıştır. Sürüm {{version}}.',
  sections: {
    controller: {
      title: 'Veri sorumlusu',
      paragraphs: [
        'Veri sorumlusu; Orada’yı işleten, başvurunuzu inceleyen ve size ödeme yapan ajanstır. Ajansın iletişim bilgileri bu metnin sonundadır.',
      ],
    },
    data: {
      title: 'İşlenen veriler ve toplama yöntemi',
      paragraphs: [
        'Uygulamaya girdikleriniz: adınız, e-posta adresiniz, telefon numaranız, iliniz, iş türleriniz, uzmanlığınız, ev konumunuz, gidebileceğiniz mesafe, IBAN’ınız, form yanıtlarınız ve fotoğraflarınız.',
        'Kullanım sırasında oluşanlar: teklifleriniz, işleriniz ve kazançlarınız, yönetici kararları, rıza verdiğiniz zaman, diliniz, bu kuruluma ait rastgele bir tanımlayıcı ve adınızı ya da iletişim bilgilerinizi içermeyen hata raporları.',
        'Giriş denemelerini sınırlamak için e-posta ve IP adresinizin kriptografik özetini yaklaşık bir gün saklarız.',
      ],
    },
    location: {
      title: 'Konumunuz',
      paragraphs: [
        'Orada, konumunuzu yalnızca uygulama açıkken okur, arka planda asla okumaz. İşlere olan uzaklık telefonunuzda hesaplanır.',
        'Konumu yalnızca ev konumunuzu belirlediğinizde ve form gönderdiğinizde kaydederiz. Fotoğrafların içindeki konum verisi yüklemeden önce silinir.',
      ],
    },
    purposes: {
      title: 'Amaçlar ve hukuki sebepler',
      paragraphs: [
        'Başvurunuzu değerlendirmek, size iş teklif etmek, işinizi incelemek ve ödeme yapmak için: sözleşmenin kurulması ve ifası (madde 5/2-c).',
        'Ödeme kayıtlarını tutmak için: hukuki yükümlülük (5/2-ç). Giriş güvenliği ve hataların giderilmesi için: meşru menfaat (5/2-f).',
        'Konum ve ödeme bilgileriniz için ayrıca açık rızanızı isteriz (5/1). Hesabınızı silerek rızanızı geri alabilirsiniz.',
      ],
    },
    recipients: {
      title: 'Kimlere aktarılır?',
      paragraphs: [
        'Ajansın yöneticileri profilinizi ve işlerinizi görür. Müşteri şirketlere onaylanmış yanıtlar, fotoğraflar ve ziyaret kanıtı, iletişim ve ödeme bilgileriniz olmadan iletilir.',
        'IBAN’ınız şifreli saklanır. Bir yönetici tamamını yalnızca bankaya verilen ödeme dosyasında, adınız ve tutarla birlikte görür.',
        'Google (giriş, barındırma ve harita), Bugsnag (hata raporları) ve bir e-posta sağlayıcısı, yurt dışındaki sunucular dahil, verileri bizim adımıza işler. Kanun gerektirdiğinde yetkili kurumlara aktarım yapılır. Verilerinizi satmayız ve reklam için kullanmayız.',
      ],
    },
    retention: {
      title: 'Saklama süresi',
      paragraphs: [
        'Hesabınızı silene kadar. Ödenmemiş onaylı kazancınız yoksa hesabınızı dilediğiniz zaman uygulamadan silebilirsiniz.',
        'Hesapla birlikte profiliniz, IBAN’ınız, bildirimleriniz, onaylanmamış form ve fotoğraflarınız ile bu telefondaki verileriniz silinir. Onaylanmış raporlar, ödenmiş kazançlar ile teklif ve iş geçmişi, adınız ve iletişim bilgileriniz olmadan saklanır.',
      ],
    },
    rights: {
      title: 'Haklarınız',
      paragraphs: [
        'Kanunun 11. maddesi uyarınca verilerinizin işlenip işlenmediğini, işlenme amacını ve kimlere aktarıldığını öğrenebilir; düzeltilmesini veya silinmesini ve bunun alıcılara bildirilmesini isteyebilir; yalnızca otomatik analizle varılan bir sonuca itiraz edebilir; kanuna aykırı işlemeden doğan zararın giderilmesini talep edebilirsiniz.',
        'Verilerinizi uygulamadan düzeltebilir veya silebilirsiniz. Diğer talepleriniz için ajansa yazın; ajans en geç 30 gün içinde yanıt vermek zorundadır. Ardından Kişisel Verileri Koruma Kurulu’na şikâyette bulunabilirsiniz.',
      ],
    },
  },
};
