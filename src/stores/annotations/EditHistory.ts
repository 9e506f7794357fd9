import { compareStructural, makeAutoObservable, observableRef } from 'mobx';

/** Undo and redo over immutable snapshots. */
export class EditHistory<State> {
  private states: State[];
  private index = 0;

  constructor(readonly initialState: State) {
    this.states = [initialState];
    makeAutoObservable<this, 'states'>(
      this,
      { initialState: false, states: observableRef },
      { autoBind: true },
    );
  }

  get state(): State {
    return this.states[this.index];
  }

  get canUndo(): boolean {
    return this.index > 0;
  }

  get canRedo(): boolean {
    return this.index < this.states.length - 1;
  }

  get hasChanges(): boolean {
    return !compareStructural(this.state, this.initialState);
  }

  /** Drops what could be redone. A state equal to the current one is ignored. */
  push(state: State): void {
    if (!compareStructural(state, this.state)) {
      this.states = [...this.states.slice(0, this.index + 1), state];
      this.index += 1;
    }
  }

  undo(): void {
    if (this.canUndo) {
      this.index -= 1;
    }
  }

  redo(): void {
    if (this.canRedo) {
      this.index += 1;
    }
  }
}
