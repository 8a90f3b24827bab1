import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '../ui';

export function PrivacyNoticeLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row>
      <Button
        variant="link"
        icon={ShieldCheck}
        label={t('privacy.title')}
        onPress={() => navigation.navigate('PrivacyNotice')}
      />
    </Row>
  );
}
