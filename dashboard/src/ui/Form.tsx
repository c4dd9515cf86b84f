import type { ComponentProps, ReactNode, SubmitEvent } from 'react';

interface FormProps extends Omit<ComponentProps<'form'>, 'onSubmit'> {
  onSubmit?(): unknown;
}

/** A form that is validated and submitted by script. */
export function Form({ onSubmit, ...props }: FormProps): ReactNode {
  function handleSubmit(event: SubmitEvent<HTMLFormElement>): void {
    event.preventDefault();
    // React events bubble through portals, from a dialog into the form that opened it.
    event.stopPropagation();
    // A half-typed date has an empty value, so saving it would silently clear the field.
    const inputs = [...event.currentTarget.querySelectorAll('input')];
    const incompleteInput = inputs.find(({ validity }) => validity.badInput);
    if (incompleteInput) incompleteInput.reportValidity();
    else onSubmit?.();
  }

  return <form noValidate {...props} onSubmit={handleSubmit} />;
}
