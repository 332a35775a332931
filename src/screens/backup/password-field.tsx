import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { IconButton } from '../../ui/button';
import { FormTextField, type FormTextFieldProps } from '../../ui/fields/form-fields';
import { useTranslator } from '../../ui/use-translator';

export function PasswordField<Values extends FieldValues>(props: FormTextFieldProps<Values>): ReactNode {
  const t = useTranslator();
  const [isHidden, setIsHidden] = useState(true);
  const toggle = (
    <IconButton
      icon={isHidden ? Eye : EyeOff}
      tone="muted"
      label={isHidden ? t('backupFile.showPassword') : t('backupFile.hidePassword')}
      onPress={() => setIsHidden(!isHidden)}
    />
  );
  return <FormTextField<Values> {...props} secureTextEntry={isHidden} autoCapitalize="none" trailing={toggle} />;
}
