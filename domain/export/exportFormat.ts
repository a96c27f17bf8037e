export type ExportFormat = 'csv' | 'zip' | 'report';
