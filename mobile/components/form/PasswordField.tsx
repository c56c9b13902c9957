import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '@/components/form/TextField';
import { IconButton } from '@/components/IconButton';

export function PasswordField({ isNew = false, ...props }: TextFieldProps & { isNew?: boolean }) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      hint={isNew ? t('auth.passwordRule') : undefined}
      {...props}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      accessory={
        <IconButton
          icon={isRevealed ? 'eye-off' : 'eye'}
          label={t(isRevealed ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
