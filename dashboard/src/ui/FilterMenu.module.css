.label {
  max-width: 14rem;
  overflow: hidden;
  text-overflow: ellipsis;
}
