.thumbnail {
  display: grid;
  flex: none;
  place-items: center;
  width: 96px;
  height: 54px;
  border-radius: 8px;
  object-fit: cover;
}

.thumbnail-portrait {
  width: 48px;
  height: 62px;
  border-radius: 6px;
}

.current-cover {
  display: flex;
  align-items: center;
  gap: 16px;
  margin-bottom: 16px;
}

.current-cover .field {
  margin: 0;
}

.preview-column {
  position: sticky;
  top: 16px;
}

.story-preview {
  display: block;
  width: 100%;
  height: 680px;
  margin-top: 8px;
  border-top: 1px solid var(--border);
}
