table {
  width: 100%;
  border-collapse: collapse;
}

th,
td {
  position: relative;
}

td > div > a:hover {
  text-decoration: underline;
}

/* Extends a link's target to its cell, and to at least 44 px. */
td > div > a::after {
  content: '';
  position: absolute;
  inset: 0;
  min-height: 44px;
}

th,
td::before {
  font: 600 var(--font-caption);
  color: var(--color-text-secondary);
  text-align: left;
}

@media (width >= 48rem) {
  .card:has(> table) {
    overflow-x: auto;
  }

  th {
    padding: 0 12px 10px;
  }

  td {
    padding: 12px;
    border-top: 1px solid var(--color-border);
  }

  tr > :first-child {
    min-width: 10rem;
    padding-left: 0;
    overflow-wrap: anywhere;
  }

  tr > :last-child {
    padding-right: 0;
  }

  tr:last-child > td {
    padding-bottom: 0;
  }

  .align-right {
    text-align: right;
  }

  td form {
    align-items: flex-start;
  }

  .align-right form {
    align-items: flex-end;
  }

  td .actions {
    flex-wrap: nowrap;
    justify-content: flex-end;
  }
}

@media (width < 48rem) {
  table,
  tbody,
  tr {
    display: grid;
    gap: 8px;
  }

  thead,
  td:has(> div:empty) {
    display: none;
  }

  tr + tr {
    margin-top: 8px;
    padding-top: 16px;
    border-top: 1px solid var(--color-border);
  }

  td {
    display: flex;
    flex-wrap: wrap;
    gap: 0 16px;
    align-items: baseline;
    padding: 0;
  }

  td > div {
    flex: 1 1 min-content;
  }

  td .actions {
    margin-top: 4px;
  }

  td + td {
    text-align: right;
  }

  td + td[data-header]::before {
    content: attr(data-header);
  }

  /* A badge in the second column needs no label, and fits beside the row's heading. */
  tr:has(> :nth-child(2) > div > .badge:only-child) {
    display: flex;
    flex-wrap: wrap;

    > :first-child {
      flex: 1 1 min-content;
    }

    > :nth-child(2)::before {
      display: none;
    }

    > :nth-child(n + 3) {
      flex-basis: 100%;
    }
  }
}
