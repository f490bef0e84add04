import { useState } from 'react';
import { useIssueText } from '../../ui';

/**
 * Props for an input that edits the plan as it is typed in, by `change(spots, parsed)`. While the
 * text breaks `schema`, the plan is as it was before the typing began.
 */
export function useLiveField({ editor, value, schema, change }) {
  const issueText = useIssueText();
  const [last, setLast] = useState(null);
  const { spots, selectedIds } = editor;
  const typing = last?.spots === spots && last.selectedIds === selectedIds ? last : null;

  function enter(text) {
    const { data, error } = schema.safeParse(text, { reportInput: true });
    const gesture = typing?.gesture ?? Symbol('typing');
    const edited = editor.edit((all) => (error ? all : change(all, data)), { gesture });
    setLast({ text, gesture, issue: error?.issues[0], spots: edited, selectedIds });
  }

  return {
    value: typing ? typing.text : value,
    error: typing?.issue && issueText(typing.issue),
    onChange: (input) => enter(input.target ? input.target.value : input),
  };
}
