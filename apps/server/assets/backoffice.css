.office {
  max-width: 68rem;
  margin: 0 auto;
  padding: 16px 16px 48px;
}

/* The second half of a double tap would land on the next post's button. */
.after-decision {
  animation: ignore-taps 600ms;
}
@keyframes ignore-taps {
  from,
  to {
    pointer-events: none;
  }
}

.pills {
  display: flex;
  gap: 8px;
  overflow-x: auto;
  margin: -4px -16px;
  padding: 4px 16px;
  scrollbar-width: none;
}
.pills a {
  display: inline-flex;
  flex: none;
  gap: 6px;
  align-items: center;
  min-height: 44px;
  padding: 0 14px;
  border: 1px solid var(--line);
  border-radius: 14px;
  background: var(--card);
  color: var(--quiet);
  font-size: 0.8125rem;
  font-weight: 700;
  text-decoration: none;
}
.pills a[aria-current] {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--ink);
}

.sections {
  flex-wrap: wrap;
  gap: 0;
  border-bottom: 1px solid var(--line);
  padding-bottom: 0;
  margin-bottom: 0;
}
.sections a {
  border: 0;
  border-radius: 0;
  background: none;
  font-size: 0.875rem;
  padding: 0 8px;
  min-width: 44px;
  justify-content: center;
  outline-offset: -2px;
}
.sections a[aria-current] {
  background: none;
  color: var(--olive);
  box-shadow: inset 0 -2px var(--olive);
}

@media (max-width: 28rem) {
  .sections {
    padding-inline: 10px;
  }
  .sections a {
    padding: 0 5px;
    font-size: 0.8125rem;
  }
}

.columns {
  display: grid;
  gap: 12px;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
}
/* In one column the decision lies under the whole post, so its first step stays at the thumb. */
.approval {
  position: fixed;
  inset: auto 0 0;
  z-index: 1;
  display: flex;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 28px 28px 0 0;
  background: var(--card);
  box-shadow: 0 -1px 0 var(--line);
}
.approval .button {
  padding-inline: 12px;
}
.approval button {
  flex: 1;
}
.office:has(.approval) {
  padding-bottom: 96px;
}
html:has(.approval) {
  scroll-padding: 16px 0 88px;
}
@media (min-width: 56rem) {
  .approval {
    position: static;
    padding: 0;
    box-shadow: none;
  }
  .approval a {
    display: none;
  }
  .columns {
    grid-template-columns: minmax(0, 1fr) 23rem;
    grid-template-rows: auto 1fr;
  }
  .verdicts {
    grid-row: span 2;
  }
}

.entries {
  list-style: none;
  padding: 0;
  display: grid;
  gap: 8px;
  grid-template-columns: minmax(0, 1fr);
}
.entry {
  display: flex;
  gap: 12px;
  align-items: center;
  padding: 10px 16px;
}
.entry > div {
  flex: 1;
  min-width: 0;
  display: grid;
  gap: 2px;
}
.entry > img {
  flex: none;
  width: 72px;
  height: 72px;
  border-radius: 16px;
  object-fit: cover;
  background: var(--well);
}
.entry .title {
  color: var(--ink);
  font-weight: 700;
  text-decoration: none;
  font-size: 1rem;
  padding: 2px 0;
}
.entry .title:hover {
  text-decoration: underline;
}
.entry .check {
  min-width: 44px;
  margin: 0 -10px;
  justify-content: center;
}
.lines {
  list-style: none;
  padding: 0;
}
.lines li {
  padding: 8px 0;
  border-top: 1px solid var(--line);
}
.empty {
  padding: 40px 20px;
  text-align: center;
}

.photos {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(8rem, 100%), 1fr));
  gap: 8px;
}
.photos img {
  display: block;
  width: 100%;
  aspect-ratio: 4 / 3;
  border-radius: 16px;
  object-fit: contain;
  background: var(--well);
}
.photos.large a:first-child {
  grid-column: span 2;
  grid-row: span 2;
}

.changes {
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
}
.changes :is(th, td) {
  padding: 8px 8px 8px 0;
  border-top: 1px solid var(--line);
  text-align: left;
  vertical-align: top;
  white-space: pre-line;
}
.changes tr > :first-child {
  width: 24%;
}
.changes th {
  color: var(--quiet);
  font-size: 0.75rem;
}
.changes ins {
  background: #e6f6eb;
  color: var(--success);
  text-decoration: none;
}

.choices {
  display: grid;
  gap: 8px;
  margin-top: 8px;
}
.choices .button {
  justify-content: space-between;
  text-align: left;
  font-weight: 600;
  padding: 8px 16px;
}
kbd {
  flex: none;
  min-width: 24px;
  padding: 1px 6px;
  border: 1px solid var(--field);
  border-radius: 8px;
  font: inherit;
  font-size: 0.75rem;
  text-align: center;
}
@media (hover: none) {
  kbd {
    display: none;
  }
}

.search {
  display: flex;
  gap: 8px;
  align-items: end;
}
.search .field {
  flex: 1;
}
.search .button {
  flex: none;
}
::file-selector-button {
  margin-right: 12px;
  padding: 6px 12px;
  border: 0;
  border-radius: 10px;
  background: var(--well);
  color: var(--ink);
  font: inherit;
  font-weight: 600;
}
.dock {
  position: sticky;
  bottom: 12px;
  max-height: 80dvh;
  overflow-y: auto;
  padding: 10px 12px 10px 16px;
  box-shadow: 0 4px 24px #1c21261f;
}
.dock:has([open]) > .row .button {
  display: none;
}
.dock summary {
  align-content: center;
  min-height: 44px;
  color: var(--danger);
  font-weight: 700;
  cursor: pointer;
}
.entry.tall {
  align-items: start;
  padding: 14px 16px;
}
.entry.tall > div {
  gap: 6px;
}
.entry.tall .check {
  margin-top: -8px;
}
.entry.tall .photos {
  grid-template-columns: repeat(auto-fill, min(5.25rem, 100%));
}
.clipped {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.card > .lines:first-child li:first-child {
  border-top: 0;
  padding-top: 0;
}
