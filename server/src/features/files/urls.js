export function getPublicFileUrl({ config }, id) {
  return id ? `${config.publicBaseUrl}/files/${id}` : null;
}

export function toDataUrl({ contentType, content }) {
  return `data:${contentType};base64,${content.toString('base64')}`;
}
