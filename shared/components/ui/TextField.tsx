import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import {
  createStyleHook,
  fontFamilies,
  radii,
  sizes,
  spacing,
  typography,
  useTheme,
} from '@/shared/theme';

import { AppText, Caption } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

/** An input does not wrap, so its placeholder must fit one line at 320 points. */
const MAX_INPUT_SCALE = 1.4;

interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
}

function InputBox({ leading, trailing, hasError, onBlur, ...inputProps }: InputBoxProps) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row style={[styles.box, isFocused && styles.focusedBox, hasError && styles.invalidBox]}>
      {leading}
      <TextInput
        allowFontScaling={false}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.selection}
        style={[styles.input, inputProps.multiline && styles.multilineInput]}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {trailing}
    </Row>
  );
}

interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  hint?: string;
  error?: string;
  /** A unit shown inside the field. */
  suffix?: string;
}

export function TextField({ label, hint, error, suffix, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  useAnnouncement(error ? `${label}: ${error}` : null);
  const message = error ?? hint;
  return (
    <Column gap="xs">
      <AppText variant="caption" weight="medium">
        {label}
      </AppText>
      <InputBox
        aria-label={label}
        hasError={Boolean(error)}
        trailing={suffix ? <Caption style={styles.suffix}>{suffix}</Caption> : null}
        {...inputProps}
      />
      {message ? <Caption color={error ? 'error' : 'onSurfaceVariant'}>{message}</Caption> : null}
    </Column>
  );
}

interface SearchFieldProps {
  /** The accessibility label and the placeholder. */
  label: string;
  value: string;
  onChangeText: (query: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} color="onSurfaceVariant" />}
      trailing={
        value !== '' && (
          <IconButton isPlain icon={X} label="Clear search" onPress={() => onChangeText('')} />
        )
      }
    />
  );
}

const useStyles = createStyleHook(({ colors, fontScale }) => ({
  box: {
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focusedBox: { borderColor: colors.selection },
  invalidBox: { borderColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    paddingRight: spacing.sm,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.onSurface,
    fontFamily: fontFamilies.regular,
    fontSize: typography.subtitle.fontSize * Math.min(fontScale, MAX_INPUT_SCALE),
  },
  multilineInput: { minHeight: 112, textAlignVertical: 'top' },
  suffix: { marginRight: spacing.md, flexShrink: 0 },
}));
