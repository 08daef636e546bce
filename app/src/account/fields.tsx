import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../components/IconButton';
import { TextField, type TextFieldProps } from '../components/TextField';

type UnlabeledFieldProps = Omit<TextFieldProps, 'label'>;

export function NameField(fieldProps: UnlabeledFieldProps) {
  return <TextField label="Your name" autoComplete="name" autoCapitalize="words" {...fieldProps} />;
}

export function EmailField(fieldProps: UnlabeledFieldProps) {
  return (
    <TextField
      label="Email"
      placeholder="you@school.example"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export function PasswordField({ isNew, ...fieldProps }: TextFieldProps & { isNew?: boolean }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      placeholder={isNew ? '8 characters or more' : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      accessory={
        <View style={styles.toggle}>
          <IconButton
            label={isVisible ? 'Hide characters' : 'Show characters'}
            icon={isVisible ? EyeOff : Eye}
            color="muted"
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { justifyContent: 'center' },
});
