import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useRunAction } from '../../hooks/useRunAction';
import {
  answerTie,
  resetTies,
  selectTieQuestion,
  undoTieChange,
} from '../../store/rankings/ties';

/**
 * The current question for the rows `rowIds` (all when undefined), and its actions.
 * Answers are stored at once; skips and the undo history last while this is mounted.
 */
export function useTieSession(entity, rowIds) {
  const runAction = useRunAction();
  // A step holds the options of `selectTieQuestion`, and the `change` that led to it.
  const [step, setStep] = useState(() => ({
    scopeIds: rowIds && new Set(rowIds),
    skippedIds: [],
  }));
  const question = useSelector(state => selectTieQuestion(state, entity, step));

  const addStep = fields =>
    setStep(previousStep => ({
      ...previousStep,
      change: null,
      ...fields,
      previousStep,
    }));

  async function addWriteStep(action, fields) {
    const { isSuccess, result } = await runAction(action);
    if (isSuccess) {
      addStep({ ...fields, change: result });
    }
  }

  async function undoStep() {
    if (
      step.change === null ||
      (await runAction(undoTieChange(step.change))).isSuccess
    ) {
      setStep(step.previousStep);
    }
  }

  return {
    question,
    canUndo: step.previousStep !== undefined,
    hasSkipped: step.skippedIds.length > 0 || step.skippedScore !== undefined,
    undoStep,
    chooseWinner: winnerId =>
      addWriteStep(answerTie({ entity, question, winnerId })),
    skipCandidate: () =>
      addStep({ skippedIds: [...step.skippedIds, question.candidateId] }),
    skipScore: () => addStep({ skippedScore: question.score }),
    resetOrder: () =>
      addWriteStep(resetTies({ entity, scopeIds: step.scopeIds }), {
        skippedIds: [],
        skippedScore: undefined,
      }),
  };
}
