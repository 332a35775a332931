import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { BACKUP_FILE_TEXT } from '../../text/backup';
import { IconButton } from '../../ui/button';
import { FormTextField, type FormTextFieldProps } from '../../ui/fields/form-fields';

export function PasswordField<Values extends FieldValues>(props: FormTextFieldProps<Values>): ReactNode {
  const [isHidden, setIsHidden] = useState(true);
  const toggle = (
    <IconButton
      icon={isHidden ? Eye : EyeOff}
      tone="muted"
      label={isHidden ? BACKUP_FILE_TEXT.showPassword : BACKUP_FILE_TEXT.hidePassword}
      onPress={() => setIsHidden(!isHidden)}
    />
  );
  return <FormTextField<Values> {...props} secureTextEntry={isHidden} autoCapitalize="none" trailing={toggle} />;
}
