import { StyleSheet } from 'react-native';

import { AppText, Button, Column, ErrorNotice, FormScreen, NavBar } from '@/shared/components';
import { colors, spacing } from '@/shared/theme';

/** A titled form with one main button. `submission` is the result of `useFormSubmit`. */
export function AuthFormScreen({
  navBar = <NavBar />,
  title,
  message,
  submitLabel,
  submission,
  children,
}) {
  return (
    <FormScreen
      navBar={navBar}
      footer={
        <>
          <ErrorNotice error={submission.error} />
          <Button
            label={submitLabel}
            isLoading={submission.isSubmitting}
            onPress={submission.submit}
          />
        </>
      }
    >
      <Column gap="xs" style={styles.header}>
        <AppText variant="title" role="heading" maxFontSizeMultiplier={1.2}>
          {title}
        </AppText>
        <AppText color={colors.foregroundSecondary}>{message}</AppText>
      </Column>
      <Column gap="lg">{children}</Column>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: spacing.sm },
});
