/** Resolves to no files if the user cancels. */
export function chooseFiles(options: {multiple?: boolean; accept?: string} = {}): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), options);
  input.type = 'file';
  input.hidden = true;
  // Safari sends no events to a detached input.
  document.body.append(input);
  return new Promise(resolve => {
    const finish = (): void => {
      input.remove();
      resolve(Array.from(input.files ?? []));
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}
