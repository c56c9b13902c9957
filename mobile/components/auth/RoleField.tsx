import { USER_ROLES, type UserRole } from '@inlay/core/rules/enums';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { FieldFrame, inputBoxStyles } from '@/components/form/FieldFrame';
import { useFieldBinding } from '@/components/form/formState';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/constants/theme';

/** Use it inside `form.AppField`. */
export function RoleField() {
  const { t } = useTranslation();
  const { value, onChange, error } = useFieldBinding<UserRole | null>();
  return (
    <FieldFrame label={t('auth.role')} error={error}>
      <Column role="radiogroup" aria-label={t('auth.role')}>
        {USER_ROLES.map((role) => (
          <Touchable
            key={role}
            role="radio"
            aria-checked={role === value}
            onPress={() => onChange(role)}
            style={[inputBoxStyles.box, role === value && inputBoxStyles.focused, styles.option]}
          >
            <IconTile icon={role === 'worker' ? 'user' : 'home'} />
            <Column fill gap="none">
              <AppText bold>{t(`auth.roles.${role}`)}</AppText>
              <AppText variant="caption" color="secondary">
                {t(`auth.roleHints.${role}`)}
              </AppText>
            </Column>
            <Icon
              name={role === value ? 'check-circle' : 'circle'}
              color={role === value ? 'brand' : 'brandMuted'}
            />
          </Touchable>
        ))}
      </Column>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  option: { gap: spacing.md, paddingVertical: spacing.md },
});
