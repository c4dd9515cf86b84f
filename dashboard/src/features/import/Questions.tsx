import type { ImportQuestion } from '@platemark/core/api/imports';
import { Check, TriangleAlert } from 'lucide-react';
import { useState, type ReactNode } from 'react';

import { commonStrings } from '../../i18n/common';
import { importStrings } from '../../i18n/import';
import { StatusBadge } from '../../ui/Badges';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { OptionGroup } from '../../ui/Choices';
import layout from '../../ui/layout.module.css';
import text from '../../ui/text.module.css';
import styles from './Preview.module.css';
import type { ImportDraft } from './useImportDraft';

const strings = importStrings.questions;

const INITIAL_OPTION_COUNT = 3;
const NON_ASCII_PATTERN = /(\P{ASCII}+)/u;
/** The first non-ASCII character with the text around it. */
const EXCERPT_PATTERN = /\p{ASCII}{0,24}\P{ASCII}.{0,24}/u;

/** An answered question leaves the preview, and stays here so that its answer can be changed. */
export function Questions({ draft }: { draft: ImportDraft }): ReactNode {
  const [answeredQuestions, setAnsweredQuestions] = useState<ImportQuestion[]>([]);
  const questionsByField = new Map(
    [...answeredQuestions.filter(draft.getAnswer), ...draft.preview.questions].map((question) => [
      question.field,
      question,
    ]),
  );
  const questions = [...questionsByField.values()].toSorted(
    (first, second) => (first.columnIndex ?? -1) - (second.columnIndex ?? -1),
  );

  function answerQuestion(question: ImportQuestion, value: string): void {
    setAnsweredQuestions([...answeredQuestions, question]);
    draft.setAnswer(question, value);
  }

  if (questions.length === 0) return null;
  return (
    <section aria-label={strings.title} className={styles.questions}>
      {questions.map((question) => (
        <QuestionCard
          key={question.field}
          question={question}
          answer={draft.getAnswer(question)}
          onAnswer={(value) => answerQuestion(question, value)}
        />
      ))}
    </section>
  );
}

interface QuestionCardProps {
  question: ImportQuestion;
  answer: string | undefined;
  onAnswer(value: string): void;
}

function QuestionCard({ question, answer, onAnswer }: QuestionCardProps): ReactNode {
  const [maxOptionCount, setMaxOptionCount] = useState(INITIAL_OPTION_COUNT);
  const isEncoding = question.kind === 'encoding';
  const options = question.options
    .filter(({ value }, index) => index < maxOptionCount || value === answer)
    .map(({ value, label, samples }) =>
      isEncoding
        ? {
            value,
            label,
            description: samples.map((sample, index) => <Sample key={index} sample={sample} />),
          }
        : { value, label: samples[0], description: label },
    );

  return (
    <Card className={isEncoding ? styles.wideQuestion : styles.question}>
      <div className={layout.row}>
        {answer ? (
          <StatusBadge tone="success" icon={Check} label={strings.answered} />
        ) : (
          <StatusBadge tone="warning" icon={TriangleAlert} label={strings.open} />
        )}
      </div>
      <OptionGroup label={question.message} options={options} value={answer} onChange={onAnswer} />
      {isEncoding && <p className={text.caption}>{strings.encodingHint}</p>}
      {options.length < question.options.length && (
        <Button
          variant="text"
          className={styles.showAll}
          onClick={() => setMaxOptionCount(Infinity)}
        >
          {commonStrings.showAll(question.options.length)}
        </Button>
      )}
    </Card>
  );
}

/** Marks the characters whose reading depends on the encoding. */
function Sample({ sample }: { sample: string }): ReactNode {
  const excerpt = EXCERPT_PATTERN.exec(sample)?.[0] ?? sample;
  return (
    <span className={styles.sample}>
      {!sample.startsWith(excerpt) && '…'}
      {excerpt
        .split(NON_ASCII_PATTERN)
        .map((part, index) => (index % 2 === 1 ? <mark key={index}>{part}</mark> : part))}
      {!sample.endsWith(excerpt) && '…'}
    </span>
  );
}
