const toPick = file => ({
  uri: URL.createObjectURL(file),
  fileName: file.name,
  mime: file.type,
  sizeBytes: file.size,
});

function choose(accept, limit) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
    multiple: limit > 1,
  });

  return new Promise(resolve => {
    input.onchange = () => resolve([...input.files].map(toPick));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export const pickers = {
  camera: () => choose('image/*', 1),
  gallery: ({ limit }) => choose('image/*', limit),
  files: ({ limit }) => choose('', limit),
};
