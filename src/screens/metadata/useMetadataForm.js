import { useForm } from 'react-hook-form';
import { useRunProtectedAction } from '../../components/lock/useRunProtectedAction';
import { FieldError } from '../../lib/metadata/fields';

// A scan can change the stored values while the form is open.
const RESET_OPTIONS = { keepDirtyValues: true, keepErrors: true };

/**
 * A form over `values`. `submitForm` dispatches `createEditAction({ texts, decision })`,
 * and passes each join that it proposes to `requestDecision`, which resolves to the
 * decision or to undefined to cancel. `runEdit` is `runAction` behind the PIN.
 */
export function useMetadataForm({
  values,
  createEditAction,
  requestDecision,
  onSaved,
}) {
  const form = useForm({ values, resetOptions: RESET_OPTIONS });
  const runEdit = useRunProtectedAction();

  function showFieldError(error) {
    if (!(error instanceof FieldError)) {
      throw error;
    }
    form.setError(
      error.fieldName,
      { message: error.message },
      { shouldFocus: true },
    );
  }

  async function saveTexts(texts, decision) {
    const { result: proposal } = await runEdit(dispatch =>
      dispatch(createEditAction({ texts, decision })).catch(showFieldError),
    );
    if (proposal === null) {
      onSaved();
      return;
    }
    const nextDecision = proposal && (await requestDecision(proposal));
    if (nextDecision) {
      await saveTexts(texts, nextDecision);
    }
  }

  const submitWithDecision = decision =>
    form.handleSubmit(texts => saveTexts(texts, decision))();

  return {
    form,
    runEdit,
    submitForm: () => submitWithDecision(undefined),
    requestJoin: () => submitWithDecision({}),
  };
}
