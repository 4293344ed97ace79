import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';

import { SliderRow } from '@/components/sliderRow/SliderRow';
import { ServicesProvider } from '@/context/ServicesProvider';
import type { AppServices } from '@/services/appServices';
import { createFakeHaptics } from '@/test/fakes/system';

import { expectAccessibleControls } from './support/accessibility';

function renderSlider(props: Partial<ComponentProps<typeof SliderRow>> = {}) {
  const haptics = createFakeHaptics();
  const changedValues: number[] = [];
  const committedValues: number[] = [];
  render(
    <ServicesProvider services={{ haptics } as Partial<AppServices> as AppServices}>
      <SliderRow
        label="Warmth"
        value={20}
        minimumValue={-100}
        maximumValue={100}
        resetValue={0}
        onValueChange={(value) => changedValues.push(value)}
        onValueCommit={(value) => committedValues.push(value)}
        {...props}
      />
    </ServicesProvider>,
  );
  return { haptics, changedValues, committedValues };
}

function emitSliderEvent(eventName: string, value?: number) {
  fireEvent(screen.getByTestId('Warmth slider', { includeHiddenElements: true }), eventName, value);
}

function pressAndMove(...values: number[]) {
  emitSliderEvent('slidingStart');
  values.forEach((value) => emitSliderEvent('valueChange', value));
}

/** One value is a tap; several are a drag. */
function touchSlider(...values: number[]) {
  pressAndMove(...values);
  emitSliderEvent('slidingComplete', values.at(-1));
}

function performAction(actionName: string) {
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent: { actionName } });
}

function advanceClock() {
  act(() => jest.advanceTimersByTime(1000));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('SliderRow', () => {
  it('is an accessible control', () => {
    renderSlider();

    expectAccessibleControls();
  });

  it('reports each value of a drag', () => {
    const { changedValues } = renderSlider();

    pressAndMove(30, 40);

    expect(changedValues).toEqual([30, 40]);
  });

  it('exposes the signed value during a drag', () => {
    renderSlider();

    pressAndMove(30, 40);

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 40, text: '+40' });
  });

  it('commits a drag once, on release', () => {
    const { committedValues } = renderSlider();

    touchSlider(30, 40, 50);

    expect(committedValues).toEqual([50]);
  });

  it('does not reset on two quick drags', () => {
    const { committedValues } = renderSlider();

    touchSlider(30, 50);
    touchSlider(50, 70);

    expect(committedValues).toEqual([50, 70]);
  });

  it('commits a single tap after the double tap timeout', () => {
    const { committedValues } = renderSlider();

    touchSlider(60);
    advanceClock();

    expect(committedValues).toEqual([60]);
  });

  it('commits a pending tap on unmount', () => {
    const { committedValues } = renderSlider();

    touchSlider(60);
    screen.unmount();

    expect(committedValues).toEqual([60]);
  });

  it('commits only resetValue on a double tap', () => {
    const { committedValues } = renderSlider();

    touchSlider(60);
    touchSlider(61);
    advanceClock();

    expect(committedValues).toEqual([0]);
  });

  it('plays light haptic feedback on a double tap', () => {
    const { haptics } = renderSlider();

    touchSlider(60);
    touchSlider(61);

    expect(haptics.playedFeedback).toEqual(['light']);
  });

  it.each([
    [47, 45],
    [52, 52],
  ])('with a snapInterval of 45 commits a drag to %i as %i', (releasedValue, expectedValue) => {
    const { committedValues } = renderSlider({ snapInterval: 45 });

    touchSlider(20, releasedValue);

    expect(committedValues).toEqual([expectedValue]);
  });

  it.each([
    ['increment', 25],
    ['decrement', 15],
    ['reset', 0],
  ])('commits the screen reader action %s', (actionName, expectedValue) => {
    const { committedValues } = renderSlider();

    performAction(actionName);

    expect(committedValues).toEqual([expectedValue]);
  });

  it('clamps an increment to maximumValue', () => {
    const { committedValues } = renderSlider({ value: 98 });

    performAction('increment');

    expect(committedValues).toEqual([100]);
  });
});
