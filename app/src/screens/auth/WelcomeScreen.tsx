import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WelcomeIllustration } from '../../components/auth/WelcomeIllustration';
import { Button, Column, Text } from '../../components/ui';
import { SPACING } from '../../constants/theme';
import { createStyleHook } from '../../contexts/ThemeContext';
import type { ScreenProps } from '../../types/navigation';

/** The height that the texts and the button need at the default text size. */
const TEXT_AREA_HEIGHT = 400;
const MIN_ILLUSTRATION_SIZE = 168;
const MAX_ILLUSTRATION_SIZE = 320;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { height, fontScale } = useWindowDimensions();
  const freeHeight = height - insets.top - insets.bottom - TEXT_AREA_HEIGHT * fontScale;
  const size = Math.min(MAX_ILLUSTRATION_SIZE, Math.max(MIN_ILLUSTRATION_SIZE, freeHeight));

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.illustration}>
          <WelcomeIllustration size={size} />
        </View>
        <Text variant="heading" color="accent">
          Orada
        </Text>
        <Text
          role="heading"
          variant={size === MAX_ILLUSTRATION_SIZE ? 'display' : 'pageTitle'}
          color="onBrand"
        >
          {t('signIn.welcomeTitle')}
        </Text>
        <Text color="onBrandMuted">{t('signIn.welcomeMessage')}</Text>
      </ScrollView>
      <Column gap="md" style={styles.footer}>
        <Button
          variant="accent"
          icon={Mail}
          label={t('signIn.continueWithEmail')}
          onPress={() => navigation.navigate('Email')}
        />
        <Text variant="caption" color="onBrandMuted" align="center">
          {t('signIn.noPassword')}
        </Text>
      </Column>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.brand },
  content: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.sm,
  },
  illustration: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  footer: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.lg },
}));
