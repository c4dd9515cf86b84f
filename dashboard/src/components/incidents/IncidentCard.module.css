.card {
  composes: card from '../../ui/Card.module.css';
}

.reference {
  composes: caption from '../../ui/text.module.css';
  margin-left: auto;
}

.report {
  display: flex;
  flex: 1;
  gap: var(--space-md);
}

.texts {
  display: grid;
  flex: 1;
  align-content: start;
  gap: var(--space-xs);
  overflow-wrap: anywhere;
  white-space: pre-line;

  a[href] {
    text-decoration: underline;
  }
}

.description {
  font: var(--font-body);
}

.photo {
  flex: none;
  width: 72px;
  height: 72px;
}
