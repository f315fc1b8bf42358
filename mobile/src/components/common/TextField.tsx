import { mdiEyeOffOutline, mdiEyeOutline } from '@mdi/js';
import { useId, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';
import { Text } from './Text';

export interface TextFieldProps extends Omit<InputBoxProps, 'invalid' | 'compact'> {
  label: string;
  hint?: string;
  error?: string;
}

/** A labelled input with its error under it. With `secureTextEntry` it can show what was typed. */
export function TextField(props: TextFieldProps): ReactElement {
  const { label, hint, error, secureTextEntry, trailing, ...input } = props;
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);
  const noteId = useId();
  const note = error ?? hint;
  const revealButton = (
    <IconButton
      variant="bare"
      accent="grey"
      icon={revealed ? mdiEyeOffOutline : mdiEyeOutline}
      label={t(revealed ? 'hidePassword' : 'showPassword')}
      onPress={() => setRevealed(!revealed)}
    />
  );
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" tone="muted" style={styles.aligned}>
        {label}
      </Text>
      <InputBox
        {...input}
        aria-label={label}
        aria-describedby={note ? noteId : undefined}
        invalid={!!error}
        secureTextEntry={secureTextEntry && !revealed}
        trailing={secureTextEntry ? revealButton : trailing}
      />
      {!!note && (
        <Text
          id={noteId}
          role={error ? 'alert' : undefined}
          variant="caption"
          tone={error ? 'red' : 'muted'}
          style={styles.aligned}
        >
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  aligned: { paddingHorizontal: spacing.xs },
});
