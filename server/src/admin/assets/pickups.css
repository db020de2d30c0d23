.pickup-summary {
  display: flex;
  align-items: center;
  gap: 12px;
  min-width: 13rem;
  overflow-wrap: anywhere;
}

.pickup-thumbnail {
  position: relative;
  flex: none;
}

.pickup-thumbnail img {
  width: 64px;
  height: 64px;
  border-radius: var(--smallRadius);
  object-fit: cover;
}

.pickup-thumbnail .count {
  position: absolute;
  right: 4px;
  bottom: 4px;
}

.pickup-description {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.pickup-address {
  margin-bottom: 4px;
  overflow-wrap: anywhere;
}

.pickup-photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(9rem, 1fr));
  gap: 10px;
  margin-bottom: 16px;
}

.pickup-photos img {
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: var(--smallRadius);
  object-fit: cover;
}
