import { render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { TextInput } from './TextInput';

describe('autoFocus on Android', () => {
  beforeEach(() => {
    jest.useFakeTimers();
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  afterEach(() => jest.clearAllMocks());

  it('focuses the input after a delay', () => {
    const inputRef = createRef();
    render(<TextInput ref={inputRef} label="Name" autoFocus />);
    expect(inputRef.current.focus).not.toHaveBeenCalled();

    jest.runAllTimers();

    expect(inputRef.current.focus).toHaveBeenCalledTimes(1);
  });

  it('has no effect when it is set after mount', () => {
    const inputRef = createRef();
    const { rerender } = render(<TextInput ref={inputRef} label="Name" />);

    rerender(<TextInput ref={inputRef} label="Name" autoFocus />);
    jest.runAllTimers();

    expect(inputRef.current.focus).not.toHaveBeenCalled();
  });
});
