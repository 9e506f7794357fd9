import { makeAutoObservable } from 'mobx';

/** Tells background work when it would compete with Live View. */
export class LiveActivityStore {
  /** Whether Live View is receiving frames or is about to. */
  isFeedActive = false;

  constructor() {
    makeAutoObservable(this);
  }

  setFeedActive(isFeedActive: boolean): void {
    this.isFeedActive = isFeedActive;
  }
}
