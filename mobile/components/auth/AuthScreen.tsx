import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Layout';
import { colors, radii, spacing } from '@/constants/theme';
import { getLanguage, setLanguage } from '@/locales/i18n';

/** Keeps the submit button visible above the keyboard. */
const KEYBOARD_CLEARANCE = 140;

interface AuthScreenProps {
  title: string;
  intro?: string;
  isFirstStep?: boolean;
}

export function AuthScreen({
  title,
  intro,
  isFirstStep,
  children,
}: PropsWithChildren<AuthScreenProps>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        bounces={false}
        style={styles.scroll}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      >
        <Column style={styles.header}>
          <Row justify={isFirstStep ? 'flex-end' : 'space-between'}>
            {!isFirstStep && (
              <IconButton
                icon="chevron-left"
                label={t('common.back')}
                onPress={navigation.goBack}
              />
            )}
            <Button
              isCompact
              variant="text"
              icon="globe"
              label={t('auth.otherLanguage')}
              onPress={() => void setLanguage(getLanguage() === 'ja' ? 'en' : 'ja')}
            />
          </Row>
          <Row justify="center" gap="md">
            <BrandMark size={52} />
            <AppText variant="display" color="brand">
              Inlay
            </AppText>
          </Row>
          <AppText variant="label" color="secondary" align="center">
            {t('auth.tagline')}
          </AppText>
        </Column>
        <View style={styles.body}>
          <Card style={styles.card}>
            <Column>
              <AppText role="heading" variant="heading">
                {title}
              </AppText>
              {intro !== undefined && (
                <AppText variant="label" color="secondary">
                  {intro}
                </AppText>
              )}
            </Column>
            {children}
          </Card>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.brandTintStrong },
  scroll: { backgroundColor: colors.page },
  header: {
    padding: spacing.sm,
    paddingBottom: spacing.xxxl,
    borderBottomLeftRadius: radii.dialog,
    borderBottomRightRadius: radii.dialog,
    backgroundColor: colors.brandTintStrong,
  },
  body: { alignItems: 'center', paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  card: { width: '100%', maxWidth: 420, gap: spacing.xl },
});
