import { useContext, useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconCaption } from '../IconCaption';
import { Text } from '../Text';
import { InvalidFieldsContext } from './invalid-fields';

export interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
}

/** A label, a control and its error. FormScreen scrolls to the first Field that has an error. */
export function Field({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  const invalidFields = useContext(InvalidFieldsContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const view = viewRef.current;
    if (!error || !view) {
      return undefined;
    }
    invalidFields?.add(view);
    return () => void invalidFields?.delete(view);
  }, [error, invalidFields]);

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      {label !== undefined && (
        <Text variant="caption" weight="semibold" style={styles.text}>
          {label}
        </Text>
      )}
      {children}
      {error !== undefined && (
        <View accessible role="alert">
          <IconCaption icon="alert-circle" color="danger" text={error} />
        </View>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textMuted" style={styles.text}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  text: { paddingHorizontal: 2 },
});
