import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '../ui';
import { SignOutSheet } from './SignOutSheet';

export function SignOutRow() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <MenuRow
        icon={LogOut}
        label={t('profile.signOut.label')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <SignOutSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
