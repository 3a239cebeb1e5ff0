import type { ReactNode } from 'react';

interface DataTableProps {
  label: string;
  headers: readonly string[];
  /** The first cell of each row is its header. */
  rows: readonly (readonly ReactNode[])[];
  /** Numbers align right. Text aligns left, and stacks in a narrow window. */
  variant?: 'numbers' | 'text';
}

export function DataTable({ label, headers, rows, variant = 'numbers' }: DataTableProps) {
  return (
    // Focusable, so that a keyboard can scroll it in a narrow window.
    <div className="table-scroller" role="group" aria-label={label} tabIndex={0}>
      <table className={variant} aria-label={label}>
        <thead>
          <tr>
            {headers.map((header) => (
              <th key={header} scope="col">
                {header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.map(([rowHeader, ...cells], rowIndex) => (
            <tr key={rowIndex}>
              <th scope="row">{rowHeader}</th>
              {cells.map((cell, index) => (
                <td key={index} data-label={headers[index + 1]}>
                  {cell}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
