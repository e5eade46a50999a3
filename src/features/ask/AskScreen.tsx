import { useMachine } from '@xstate/react';
import { type ReactNode, useCallback } from 'react';

import { useBackHandler } from '../../components/structure';
import { getDayKey } from '../../db/history/dayKey';
import { useServices } from '../../services/ServicesProvider';
import { useEditorActions } from '../../state/editor/EditorProvider';
import { useEvaluationContext } from '../../state/editor/useEvaluationContext';
import { useFormatOptions } from '../../state/settings/useSettings';
import { useHaptics } from '../../state/useHaptics';
import { AnswerView } from './answer/AnswerView';
import { ConceptView } from './answer/ConceptView';
import { ModeSwitchContext } from './AskLayout';
import { askMachine, getSelectedCandidate } from './askMachine';
import { FailureView } from './FailureView';
import { AlternativesView } from './interpretation/AlternativesView';
import { InterpretationView } from './interpretation/InterpretationView';
import { ProgressView } from './interpretation/ProgressView';
import { QuestionView } from './question/QuestionView';

interface AskScreenProps {
  modeSwitch: ReactNode;
  isVisible: boolean;
}

/** Runs the Ask machine and renders the view of its current state. */
export function AskScreen({ modeSwitch, isVisible }: AskScreenProps): ReactNode {
  const { assistant, clock } = useServices();
  const evaluationContext = useEvaluationContext();
  const { decimalSeparator } = useFormatOptions();
  const { setAns } = useEditorActions();
  const playHaptic = useHaptics();
  const [state, send] = useMachine(
    askMachine.provide({
      actions: {
        publishAnswer: ({ context }) => {
          playHaptic('mediumImpact');
          if (context.answer?.reusableValue) setAns(context.answer.reusableValue);
        },
      },
    }),
    { input: { assistant } },
  );

  const editQuestion = useCallback(() => send({ type: 'EDIT' }), [send]);
  useBackHandler(isVisible && !state.matches('idle'), editQuestion);

  function submitQuestion(): void {
    const today = getDayKey(clock.getCurrentDate());
    send({ type: 'SUBMIT', questionContext: { ...evaluationContext, today, decimalSeparator } });
  }

  function renderView(): ReactNode {
    const { question, questionContext, candidates, answer, failure } = state.context;
    if (state.matches('idle') || !questionContext) {
      // Android mounts hidden views, so the input's autoFocus would open the keyboard.
      if (!isVisible) return null;
      return (
        <QuestionView
          question={question}
          onChange={(text) => send({ type: 'TYPE', question: text })}
          onSubmit={submitQuestion}
        />
      );
    }
    if (state.matches('interpreting') || state.matches('computing')) {
      const title = state.matches('computing') ? 'Working it out' : 'Reading your question';
      return <ProgressView question={question} title={title} onCancel={editQuestion} />;
    }
    if (failure) {
      return (
        <FailureView
          question={question}
          failure={failure}
          onEdit={editQuestion}
          onRetry={submitQuestion}
        />
      );
    }

    const candidate = getSelectedCandidate(state.context);
    const subject = { question, questionContext, candidate };
    const confirmProps = { onEdit: editQuestion, onConfirm: () => send({ type: 'CONFIRM' }) };
    const onNewQuestion = (): void => send({ type: 'RESET' });
    if (answer) return <AnswerView {...subject} answer={answer} onNewQuestion={onNewQuestion} />;
    if (state.matches('explainingConcept') && candidate.conceptId) {
      return (
        <ConceptView {...subject} conceptId={candidate.conceptId} onNewQuestion={onNewQuestion} />
      );
    }
    if (state.matches({ confirming: 'alternatives' })) {
      return (
        <AlternativesView
          {...confirmProps}
          question={question}
          candidates={candidates}
          selectedIndex={state.context.selectedIndex}
          onSelect={(index) => send({ type: 'SELECT', index })}
          onShowCard={() => send({ type: 'SHOW_CARD' })}
        />
      );
    }
    return (
      <InterpretationView
        {...subject}
        {...confirmProps}
        computeMessage={state.context.computeMessage}
        alternativeCount={candidates.length - 1}
        onCorrect={(corrected) => send({ type: 'CORRECT', candidate: corrected })}
        onShowAlternatives={() => send({ type: 'SHOW_ALTERNATIVES' })}
      />
    );
  }

  return <ModeSwitchContext value={isVisible && modeSwitch}>{renderView()}</ModeSwitchContext>;
}
