export { default } from '../../sync/conflict/[id]';
