import { StorageError } from '@platemark/core/errors/storageError';
import { act, screen, userEvent, within } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { renderComponent } from '@/testing/renderComponent';
import { chooseOption, fillField, pressButton } from '@/testing/userActions';

import { ActionBar } from '../ActionBar';
import { Button } from '../Button';
import { ConfirmationSheet } from '../ConfirmationSheet';
import { DateField } from '../DateField';
import { ModalHeader } from '../Header';
import { LoadingPlaceholder } from '../LoadingPlaceholder';
import { ScrollScreen } from '../ScrollScreen';
import { SelectField } from '../SelectField';
import { TagBadge } from '../TagBadge';
import { FontScaleLimit, Text } from '../Text';
import { TextField } from '../TextField';
import { useSnackbar } from '../useSnackbar';

describe('ConfirmationSheet', () => {
  function DeleteButton({ onConfirm }) {
    const [isOpen, setIsOpen] = useState(false);
    return (
      <>
        <Button label="Delete asset" onPress={() => setIsOpen(true)} />
        <ConfirmationSheet
          isOpen={isOpen}
          title="Delete?"
          message="It moves to Recently deleted."
          confirmLabel="Delete"
          onConfirm={onConfirm}
          onClose={() => setIsOpen(false)}
        />
      </>
    );
  }

  async function openSheet(onConfirm = jest.fn()) {
    renderComponent(<DeleteButton onConfirm={onConfirm} />);
    await pressButton('Delete asset');
  }

  it('announces its title to screen readers', async () => {
    await openSheet();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Delete?');
  });

  it('hides the screen behind it from screen readers', async () => {
    await openSheet();

    expect(screen.queryByRole('button', { name: 'Delete asset' })).toBeNull();
  });

  it('closes once the action has succeeded', async () => {
    await openSheet();

    await pressButton('Delete');

    expect(screen.queryByRole('heading', { name: 'Delete?' })).toBeNull();
  });

  it('stays open and explains a failed action', async () => {
    await openSheet(jest.fn().mockRejectedValue(new StorageError('write', 'disk full')));

    await pressButton('Delete');

    expect(screen.getByRole('alert')).toHaveTextContent(/Not saved/);
  });

  it('acts once on a double tap', async () => {
    const onConfirm = jest.fn(() => new Promise(() => {}));
    await openSheet(onConfirm);

    await pressButton('Delete');
    await pressButton('Delete');

    expect(onConfirm).toHaveBeenCalledTimes(1);
  });

  if (Platform.OS === 'android') {
    it('closes on the back button', async () => {
      const addListener = jest.spyOn(BackHandler, 'addEventListener');
      await openSheet();

      act(() => void addListener.mock.lastCall[1]());

      expect(screen.queryByRole('heading', { name: 'Delete?' })).toBeNull();
    });
  }
});

describe('Snackbar', () => {
  function MoveButton({ onUndo }) {
    const showSnackbar = useSnackbar();
    return <Button label="Move" onPress={() => showSnackbar({ message: 'Moved.', onUndo })} />;
  }

  it('disappears after 5 seconds', async () => {
    renderComponent(<MoveButton />);
    await pressButton('Move');

    act(() => jest.advanceTimersByTime(5_000));

    expect(screen.queryByText('Moved.')).toBeNull();
  });

  it('still offers Undo after 8 seconds', async () => {
    const onUndo = jest.fn();
    renderComponent(<MoveButton onUndo={onUndo} />);
    await pressButton('Move');
    act(() => jest.advanceTimersByTime(8_000));

    await pressButton('Undo');

    expect(onUndo).toHaveBeenCalledTimes(1);
  });

  it('reports a failed Undo', async () => {
    renderComponent(
      <MoveButton onUndo={() => Promise.reject(new StorageError('write', 'full'))} />,
    );
    await pressButton('Move');

    await pressButton('Undo');

    expect(screen.getByText(/Not saved/)).toBeOnTheScreen();
  });
});

describe('fields', () => {
  it('replaces the hint of a text field with its error', () => {
    renderComponent(<TextField label="Tag" hint="As on the label" error="Enter a tag." />);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a tag.');
    expect(screen.queryByText('As on the label')).toBeNull();
  });

  it('does not autocorrect an identifier', () => {
    renderComponent(<TextField label="Serial number" isIdentifier />);

    expect(screen.getByLabelText('Serial number')).toHaveProp('autoCorrect', false);
  });

  it('reports the option chosen in a select field', async () => {
    const onChange = jest.fn();
    const options = [{ value: 'pump', label: 'Pump' }];
    renderComponent(
      <SelectField label="Type" options={options} value={null} onChange={onChange} />,
    );

    await userEvent.press(screen.getByRole('combobox', { name: 'Type' }));
    await chooseOption('Pump');

    expect(onChange.mock.calls).toEqual([['pump']]);
  });

  it('reports a picked day as a calendar date', async () => {
    const onChange = jest.fn();
    renderComponent(<DateField label="Purchased" value="" onChange={onChange} />);

    await pressButton('Purchased');
    await fillField('Date', '2024-07-13');
    if (Platform.OS === 'ios') await pressButton('Done');

    expect(onChange.mock.calls).toEqual([['2024-07-13']]);
  });
});

it('disables the primary action of an ActionBar and says why', () => {
  renderComponent(<ActionBar primary={{ label: 'Save' }} disabledReason="Add a photo to save" />);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText('Add a photo to save')).toBeOnTheScreen();
});

it('spells a tag out for screen readers', () => {
  renderComponent(<TagBadge tag="7K2M" />);

  expect(screen.getByLabelText('Tag 7 K 2 M')).toBeOnTheScreen();
});

it('shows no loading placeholder during a short wait', () => {
  renderComponent(<LoadingPlaceholder />);

  act(() => jest.advanceTimersByTime(100));

  expect(screen.queryByRole('progressbar')).toBeNull();
});

// The Jest presets report this scale.
describe('a screen at font scale 2', () => {
  function renderScreen() {
    renderComponent(
      <ScrollScreen header={<ModalHeader title="Header" />} footer={<Text>Footer</Text>}>
        <Text>Content</Text>
      </ScrollScreen>,
    );
  }

  it('limits the text size of its header', () => {
    renderScreen();

    expect(screen.getByText('Header')).toHaveProp('maxFontSizeMultiplier', 1.4);
  });

  it('scales its scrolling content in full', () => {
    renderScreen();

    expect(screen.getByText('Content').props.maxFontSizeMultiplier).toBeUndefined();
  });

  it('limits the text size of the message in its action bar', () => {
    renderComponent(
      <ActionBar primary={{ label: 'Save', onPress: jest.fn() }} disabledReason="Add a photo" />,
    );

    expect(screen.getByText('Add a photo')).toHaveProp('maxFontSizeMultiplier', 1.4);
  });

  it.each([
    ['heading', 1.4],
    ['tabTitle', 1.15],
  ])('gives a %s in a fixed area the lower of the two limits', (variant, expectedLimit) => {
    renderComponent(
      <FontScaleLimit>
        <Text variant={variant}>Title</Text>
      </FontScaleLimit>,
    );

    expect(screen.getByText('Title')).toHaveProp('maxFontSizeMultiplier', expectedLimit);
  });

  it('leaves its footer behind the keyboard', () => {
    renderScreen();

    const footer = screen
      .UNSAFE_getAllByType(KeyboardStickyView)
      .find((view) => view.props.offset && within(view).queryByText('Footer'));

    expect(footer.props.enabled).toBe(false);
  });
});
