import { MAX_EXPRESSION_LENGTH, MAX_NESTING_DEPTH } from '../../engine';
import { createEditorStore, MAX_UNDO_STEP_COUNT } from './editorStore';
import { toSource } from './editorToken';

function createEditor(source = '', ans: string | null = null) {
  const { state, actions } = createEditorStore(source, ans);
  return {
    ...actions,
    getState: state.getState,
    getSource: () => toSource(state.getState().draft.tokens),
    typeDigit: (digit: string) => actions.insertInput({ type: 'digit', digit }),
    typePlus: () => actions.insertInput({ type: 'operator', operator: '+' }),
    pressEquals: () => actions.evaluateDraft({ angleUnit: 'deg' }),
  };
}

describe('Backspace', () => {
  it.each([
    ['2+sin(', '2+'],
    ['2*tax_rate', '2*'],
    ['2^{1/3}', '2^'],
    ['125', '12'],
  ])('removes one token from %s', (source, expected) => {
    const editor = createEditor(source);
    editor.deleteBackward();
    expect(editor.getSource()).toBe(expected);
  });

  it('removes the token before the caret', () => {
    const editor = createEditor('123');
    editor.moveCaret(1);
    editor.deleteBackward();
    expect(editor.getSource()).toBe('23');
  });
});

describe('Equals', () => {
  it('stores the exact result in Ans', async () => {
    const editor = createEditor('1/3');
    await editor.pressEquals();
    expect(editor.getState().ans).toBe('1/3');
  });

  it('closes the open parentheses', async () => {
    const calculation = await createEditor('2*(3+sqrt(4').pressEquals();
    expect(calculation.source).toBe('2*(3+sqrt(4))');
  });

  it('returns no calculation for an unchanged result', async () => {
    const editor = createEditor('2+2');
    await editor.pressEquals();
    expect(await editor.pressEquals()).toBeNull();
  });

  it('reports an error and keeps Ans', async () => {
    const editor = createEditor('1/0', '7');
    await editor.pressEquals();
    expect(editor.getState()).toMatchObject({ ans: '7', error: { code: 'division_by_zero' } });
  });

  it('is cancelled by a key press', async () => {
    const editor = createEditor('1E100+pi-1E100');
    const evaluation = editor.pressEquals();
    editor.typeDigit('1');
    expect(await evaluation).toBeNull();
    expect(editor.getState()).toMatchObject({ ans: null, isEvaluating: false });
  });
});

describe('after Equals', () => {
  async function createEditorWithResult(source = '2+3', ans: string | null = null) {
    const editor = createEditor(source, ans);
    await editor.pressEquals();
    return editor;
  }

  it('starts a new expression with a digit', async () => {
    const editor = await createEditorWithResult();
    editor.typeDigit('7');
    expect(editor.getSource()).toBe('7');
  });

  it('continues from Ans with an operator', async () => {
    const editor = await createEditorWithResult();
    editor.typePlus();
    expect(editor.getSource()).toBe('Ans+');
  });

  it('reopens the expression with the value that Ans had in it', async () => {
    const editor = await createEditorWithResult('Ans+1', '5');
    editor.deleteBackward();
    expect(editor.getSource()).toBe('{5}+1');
  });

  it('restores the previous Ans on undo', async () => {
    const editor = await createEditorWithResult('Ans+1', '5');
    editor.undo();
    expect(editor.getState()).toMatchObject({ ans: '5', calculation: null });
  });

  it('clears the displayed result when Ans is set elsewhere', async () => {
    const editor = await createEditorWithResult();
    editor.setAns('9');
    expect(editor.getState()).toMatchObject({ ans: '9', calculation: null, draft: { tokens: [] } });
  });
});

it('keeps the meaning of an unfinished expression when Ans is set elsewhere', () => {
  const editor = createEditor('Ans*2', '5');
  editor.setAns('9');
  expect(editor.getSource()).toBe('{5}*2');
});

it('switches to the calculator when a value is inserted', () => {
  const editor = createEditor();
  editor.setMode('ask');
  editor.insertValue('5');
  expect(editor.getState().mode).toBe('calc');
});

describe('undo and redo', () => {
  it('restores a cleared expression', () => {
    const editor = createEditor('12+3');
    editor.clearExpression();
    editor.undo();
    expect(editor.getSource()).toBe('12+3');
  });

  it('repeats an undone key press', () => {
    const editor = createEditor('1');
    editor.typeDigit('2');
    editor.undo();
    editor.redo();
    expect(editor.getSource()).toBe('12');
  });

  it('discards the redo steps on a new key press', () => {
    const editor = createEditor();
    editor.typeDigit('1');
    editor.undo();
    editor.typeDigit('2');
    expect(editor.getState().redoStack).toEqual([]);
  });

  it('records no step for an ignored key', () => {
    const editor = createEditor('1.5');
    editor.insertInput({ type: 'decimalPoint' });
    expect(editor.getState().undoStack).toEqual([]);
  });

  it('keeps the last 200 steps', () => {
    const editor = createEditor();
    for (let count = 0; count < MAX_UNDO_STEP_COUNT + 5; count += 1) editor.typeDigit('1');
    for (let count = 0; count < MAX_UNDO_STEP_COUNT + 5; count += 1) editor.undo();
    expect(editor.getSource()).toBe('11111');
  });
});

describe('limits', () => {
  it('refuses a key past the length limit and keeps the expression', () => {
    const source = '1'.repeat(MAX_EXPRESSION_LENGTH);
    const editor = createEditor(source);
    editor.typeDigit('1');
    expect([editor.getSource(), editor.getState().error.code]).toEqual([source, 'too_long']);
  });

  it('refuses text past the nesting limit', () => {
    const editor = createEditor();
    editor.insertText('('.repeat(MAX_NESTING_DEPTH + 1));
    expect([editor.getSource(), editor.getState().error.code]).toEqual(['', 'too_deep']);
  });
});
