/** Opens the browser's file chooser. Resolves to no files on cancellation. */
export function chooseFiles(options: {
  accept: string;
  multiple: boolean;
}): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    ...options,
  });
  document.body.append(input);

  return new Promise(resolve => {
    function resolveSelection(): void {
      resolve([...(input.files ?? [])]);
      input.remove();
    }
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    input.click();
  });
}
