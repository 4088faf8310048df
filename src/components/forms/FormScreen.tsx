import { useNavigation, usePreventRemove } from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { spacing } from '../../theme';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Screen, type ScreenProps } from '../screen/Screen';
import { ScrollContent } from '../screen/ScrollContent';
import { InvalidFieldsContext, measureFirstFieldOffset } from './invalid-fields';
import { useDiscardConfirmation } from './useDiscardConfirmation';
import type { FormState } from './useForm';

interface FormScreenProps extends Pick<ScreenProps, 'title' | 'headerRight'> {
  form: FormState;
  submitLabel: string;
  /** Where to go after a successful submit. By default, back. */
  onSubmitted?: () => void;
}

/** The frame of a form: it shows refusals, scrolls to the first error, and asks before discarding. */
export function FormScreen({
  form,
  submitLabel,
  onSubmitted,
  children,
  ...screenProps
}: PropsWithChildren<FormScreenProps>): ReactElement {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const scrollRef = useRef<ScrollView>(null);
  const fieldsRef = useRef<View>(null);
  const [invalidFields] = useState(() => new Set<View>());

  usePreventRemove(form.isDirty && !form.isSubmitted, async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });

  const leaveForm = useEffectEvent(() => (onSubmitted ? onSubmitted() : navigation.goBack()));
  useEffect(() => {
    if (form.isSubmitted) {
      leaveForm();
    }
  }, [form.isSubmitted]);

  useEffect(() => {
    if (invalidFields.size > 0 && fieldsRef.current) {
      void measureFirstFieldOffset(invalidFields, fieldsRef.current).then((y) =>
        scrollRef.current?.scrollTo({ y }),
      );
    }
  }, [form.failedSubmitCount, invalidFields]);

  const footer = (
    <>
      {form.submitError !== undefined && <Notice tone="danger" message={form.submitError} />}
      <Button label={submitLabel} isLoading={form.isSubmitting} onPress={form.submit} />
    </>
  );
  return (
    <Screen {...screenProps} footer={footer} hasScrollingInputs>
      <ScrollContent ref={scrollRef}>
        <View ref={fieldsRef} collapsable={false} style={styles.fields}>
          <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});
