import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { AppText } from '@/components/AppText';
import { FieldFrame, inputBoxStyles, type FieldProps } from '@/components/form/FieldFrame';
import { Icon, type IconName } from '@/components/Icon';
import { Column } from '@/components/Layout';
import { Touchable } from '@/components/Touchable';

interface PickerFieldProps extends Pick<FieldProps<unknown>, 'label' | 'hint' | 'error'> {
  valueText: string | undefined;
  icon?: IconName;
  onPress(): void;
}

/** Looks like an input, and opens a picker. */
export function PickerField({
  label,
  hint,
  error,
  valueText,
  icon = 'chevron-down',
  onPress,
}: PickerFieldProps) {
  const { t } = useTranslation();
  const text = valueText ?? t('common.choose');
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}: ${text}`}
        style={[inputBoxStyles.box, error !== undefined && inputBoxStyles.invalid]}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        <Column fill>
          <AppText color={valueText === undefined ? 'hint' : 'text'}>{text}</AppText>
        </Column>
        <Icon name={icon} color="secondary" />
      </Touchable>
    </FieldFrame>
  );
}
