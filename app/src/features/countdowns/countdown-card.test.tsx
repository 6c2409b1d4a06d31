import { libraryOf, record } from '@grade/domain/progress/testing/library-of';
import { NavigationContext } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { createStore } from 'zustand';
import { useLibrary, WorkspaceContext } from '../../data/use-workspace';
import { speak } from '../../i18n/language';
import { useIsForeground } from '../../platform/foreground';
import { CountdownCard } from './countdown-card';

const EXAM_AT = '2027-01-16T09:30:00+09:00';
const library = libraryOf([record('countdownEvent', 'id', { title: 'Exam', at: EXAM_AT, kind: 'commonTest' })]);

/** A screen that holds the card, two minutes less 300 ms before the exam. */
function showCard() {
  jest.useFakeTimers({ now: Date.parse(EXAM_AT) - 119_700 });
  speak('en');
  useIsForeground.setState(true, true);
  const draws = { screen: 0, card: 0 };
  const listeners = new Set();
  let focused = true;
  const navigation = {
    isFocused: () => focused,
    addListener: (_event, listener) => listeners.add(listener) && (() => listeners.delete(listener)),
  };
  function Home() {
    useLibrary();
    draws.screen++;
    return (
      <Profiler id="card" onRender={() => draws.card++}>
        <CountdownCard />
      </Profiler>
    );
  }
  render(
    <WorkspaceContext value={{ library: createStore(() => library) }}>
      <NavigationContext value={navigation}>
        <Home />
      </NavigationContext>
    </WorkspaceContext>,
  );
  const setFocused = (value) => {
    focused = value;
    for (const listener of [...listeners]) listener();
  };
  return { draws, setFocused };
}

const wait = (ms) => act(() => jest.advanceTimersByTime(ms));
const left = (minutes, seconds) => new RegExp(`${minutes} min ${seconds} s`);

afterEach(() => jest.useRealTimers());

test('a tick falls on the second and redraws only the countdown', () => {
  const { draws } = showCard();
  wait(699);
  expect(screen.getByText(left('02', '00'))).toBeOnTheScreen();
  wait(1);
  expect(screen.getByText(left('01', '59'))).toBeOnTheScreen();

  const before = { ...draws };
  for (let tick = 0; tick < 10; tick++) wait(1000);
  expect(screen.getByText(left('01', '49'))).toBeOnTheScreen();
  expect(draws).toEqual({ screen: before.screen, card: before.card + 10 });
});

test('a late timer does not push the next one late', () => {
  showCard();
  jest.setSystemTime(Date.now() + 400);
  wait(700);
  wait(600);
  expect(screen.getByText(left('01', '58'))).toBeOnTheScreen();
});

test('what a screen reader is given stays the same between minutes', () => {
  showCard();
  for (const ms of [1000, 1000, 30_000]) {
    wait(ms);
    expect(screen.getByLabelText('Countdowns: Exam, Days left: 0, hours: 0, minutes: 1')).toBeOnTheScreen();
  }
});

test.each([
  ['behind another screen', (shown, card) => card.setFocused(shown)],
  ['while the phone sleeps', (shown) => useIsForeground.setState(shown, true)],
])('nothing ticks %s, and the time is right at once afterwards', (_when, setShown) => {
  const card = showCard();
  act(() => setShown(false, card));
  const before = card.draws.card;
  wait(90_000);
  expect(card.draws.card).toBe(before);
  act(() => setShown(true, card));
  expect(screen.getByText(left('00', '30'))).toBeOnTheScreen();
  wait(29_700);
  expect(screen.getByText('Finished')).toBeOnTheScreen();
});
