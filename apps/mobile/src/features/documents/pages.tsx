'use dom';
/** A PDF or a picture. On a phone this runs in a web view, so its props must be plain data. */
import type { DOMProps } from 'expo/dom';
import { base64 as codec } from '@scure/base';
import { getDocument, type PDFDocumentProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
// With this loaded, pdf.js needs no worker file, which a web view could not fetch.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type CSSProperties,
  type ReactNode,
} from 'react';

interface Props {
  type: string;
  title: string;
  /** 1 fits the width. */
  zoom: number;
  loadBase64(): Promise<string>;
  onShown(pages: number): Promise<void>;
  onFail(): Promise<void>;
  dom?: DOMProps;
}

/** Phones refuse to draw on a canvas that is much larger. */
const MAX_PIXELS = 12_000_000;

function openPdf(base64: string): ReturnType<typeof getDocument> {
  const assets = new URL(`${process.env.EXPO_BASE_URL || '/'}static/pdf/`, location.href).href;
  return getDocument({
    data: codec.decode(base64),
    wasmUrl: `${assets}wasm/`,
    standardFontDataUrl: `${assets}standard_fonts/`,
    cMapUrl: `${assets}cmaps/`,
  });
}

export default function Pages({
  type,
  title,
  zoom,
  loadBase64,
  onShown,
  onFail,
}: Props): ReactNode {
  const [content, setContent] = useState<{ picture: string } | { pdf: PDFDocumentProxy }>();
  const load = useEffectEvent(loadBase64);
  const report = useEffectEvent((pages: number | null) =>
    pages === null ? onFail() : onShown(pages),
  );

  useEffect(() => {
    let task: ReturnType<typeof getDocument> | undefined;
    let wanted = true;
    load()
      .then(async (base64) => {
        if (!wanted) return;
        if (type !== 'application/pdf')
          return setContent({ picture: `data:${type};base64,${base64}` });
        const pdf = await (task = openPdf(base64)).promise;
        setContent({ pdf });
        await report(pdf.numPages);
      })
      .catch(() => (wanted ? report(null) : undefined));
    return () => {
      wanted = false;
      void task?.destroy();
    };
  }, [type]);

  return (
    <div
      role="document"
      aria-label={title}
      tabIndex={0}
      style={{ position: 'absolute', inset: 0, overflow: 'auto' }}
    >
      <div
        style={{
          width: `calc(${zoom} * min(100%, 900px))`,
          margin: '0 auto',
          padding: 8,
          boxSizing: 'border-box',
        }}
      >
        {content && 'picture' in content && (
          <img
            src={content.picture}
            alt={title}
            style={SHEET}
            onLoad={() => onShown(1)}
            onError={() => onFail()}
          />
        )}
        {content &&
          'pdf' in content &&
          Array.from({ length: content.pdf.numPages }, (_, n) => (
            <Page key={n} pdf={content.pdf} number={n + 1} zoom={zoom} />
          ))}
      </div>
    </div>
  );
}

const SHEET: CSSProperties = {
  display: 'block',
  width: '100%',
  marginBottom: 8,
  background: '#ffffff',
  borderRadius: 4,
  boxShadow: '0 1px 4px #00000040',
};

/** Drawn only while it is near the screen, so that a long document takes no more memory. */
function Page({
  pdf,
  number,
  zoom,
}: {
  pdf: PDFDocumentProxy;
  number: number;
  zoom: number;
}): ReactNode {
  const canvas = useRef<HTMLCanvasElement>(null);
  const [near, setNear] = useState(false);
  const [{ aspectRatio, text }, setKnown] = useState({ aspectRatio: 210 / 297, text: '' });

  useEffect(() => {
    const root = canvas.current?.closest('[role=document]');
    const observer = new IntersectionObserver(
      (entries) => setNear(entries.at(-1)?.isIntersecting ?? false),
      { root, rootMargin: '100%' },
    );
    if (canvas.current) observer.observe(canvas.current);
    return () => observer.disconnect();
  }, []);

  useEffect(() => {
    const target = canvas.current;
    if (!near || !target) return;
    let drawing: { cancel(): void } | undefined;
    let wanted = true;
    async function draw(on: HTMLCanvasElement): Promise<void> {
      const page = await pdf.getPage(number);
      if (!wanted) return;
      const { width, height } = page.getViewport({ scale: 1 });
      const scale = Math.min(
        (on.clientWidth * Math.max(devicePixelRatio, 2)) / width,
        Math.sqrt(MAX_PIXELS / width / height),
      );
      Object.assign(on, { width: width * scale, height: height * scale });
      const task = page.render({ canvas: on, viewport: page.getViewport({ scale }) });
      drawing = task;
      const [, { items }] = await Promise.all([task.promise, page.getTextContent()]);
      setKnown({
        aspectRatio: width / height,
        text: items.map((item) => ('str' in item ? item.str : '')).join(' '),
      });
    }
    // Scrolling away cancels the drawing, which rejects.
    draw(target).catch(() => undefined);
    return () => {
      wanted = false;
      drawing?.cancel();
      target.width = 1;
    };
  }, [pdf, number, near, zoom]);

  // What a canvas holds is read out by screen readers.
  return (
    <canvas ref={canvas} style={{ ...SHEET, aspectRatio }}>
      {text}
    </canvas>
  );
}
