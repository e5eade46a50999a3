import type { ReactNode } from 'react';

import { suggestTool } from '../../../assistant/answer/suggestTool';
import { getConcept } from '../../../assistant/concepts/concepts';
import { Explanation } from '../../../components/explanation/Explanation';
import { AskLayout } from '../AskLayout';
import type { AskSubject } from '../askSubject';
import { QuestionText } from '../question/QuestionText';
import { ToolSuggestion } from '../ToolSuggestion';
import { AnswerButtons } from './AnswerButtons';
import { createConceptDraft } from './entryDrafts';

interface ConceptViewProps extends AskSubject {
  conceptId: string;
  onNewQuestion: () => void;
}

export function ConceptView({ conceptId, onNewQuestion, ...subject }: ConceptViewProps): ReactNode {
  const { title } = getConcept(conceptId);
  const toolId = suggestTool(title);
  return (
    <AskLayout
      display={<QuestionText question={subject.question} />}
      isDisplayTight
      buttons={
        <AnswerButtons
          createDraft={() => createConceptDraft(subject, conceptId)}
          onNewQuestion={onNewQuestion}
        />
      }
    >
      <Explanation topic={{ kind: 'concept', conceptId }} title={title} />
      {toolId && <ToolSuggestion title="Try it" toolId={toolId} />}
    </AskLayout>
  );
}
