import {useState} from 'react';

/** Makes a hook like `useState` whose value outlives its screen, until the app closes. */
export function keptChoice<Value>(initial: Value): () => [Value, (value: Value) => void] {
  let kept = initial;
  return function useKeptChoice() {
    const [value, setValue] = useState(kept);
    return [value, next => setValue((kept = next))];
  };
}
