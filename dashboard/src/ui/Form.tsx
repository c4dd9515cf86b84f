import type { ComponentProps, ReactNode, SubmitEvent } from 'react';

interface FormProps extends Omit<ComponentProps<'form'>, 'onSubmit'> {
  onSubmit?(): unknown;
}

/** A form that is validated and submitted by script. */
export function Form({ onSubmit, ...props }: FormProps): ReactNode {
  function handleSubmit(event: SubmitEvent): void {
    event.preventDefault();
    // React events bubble through portals, from a dialog into the form that opened it.
    event.stopPropagation();
    onSubmit?.();
  }

  return <form noValidate {...props} onSubmit={handleSubmit} />;
}
