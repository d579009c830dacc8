import type {ComponentType} from 'react';

export interface PdfRequest {
  html: string;
  widthPoints: number;
  heightPoints: number;
}

export interface PdfGenerator {
  /** Prints `html` with no network access and returns the path of a temporary file. */
  generatePdf(request: PdfRequest): Promise<string>;
}

export interface PdfViewerProps {
  filePath: string;
  onError(error: unknown): void;
}

export type PdfViewer = ComponentType<PdfViewerProps>;
