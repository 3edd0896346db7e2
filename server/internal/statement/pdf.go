package statement

import (
	"bufio"
	"bytes"
	"errors"
	"io"

	"novalane/server/internal/apperror"
	"novalane/server/internal/media"
)

// MaxPDFBytes is the size limit of a statement.
const MaxPDFBytes = 20 << 20

const (
	pdfHeader  = "%PDF-"
	pdfTrailer = "%%EOF"
	// trailerSearchBytes is how far from the end of a file PDF viewers look for pdfTrailer.
	trailerSearchBytes = 1024
)

// savePDF streams content to the media store. It keeps the file only if it is a whole PDF within the limit.
func (s *Service) savePDF(content io.Reader) (media.File, error) {
	reader := bufio.NewReader(io.LimitReader(content, MaxPDFBytes+1))
	header, err := reader.Peek(len(pdfHeader))
	if err != nil && !errors.Is(err, io.EOF) {
		return media.File{}, err
	}
	if string(header) != pdfHeader {
		return media.File{}, apperror.UnsupportedMediaType("file is not a PDF: it does not start with %s", pdfHeader)
	}
	file, err := s.Media.Save(".pdf", reader)
	if err != nil {
		return media.File{}, err
	}
	if err := s.validateSavedPDF(file); err != nil {
		return media.File{}, errors.Join(err, s.Media.Delete(file.Key))
	}
	return file, nil
}

func (s *Service) validateSavedPDF(file media.File) error {
	if file.SizeBytes > MaxPDFBytes {
		return apperror.TooLarge("file exceeds the limit of %d MB", MaxPDFBytes>>20)
	}
	saved, err := s.Media.Open(file.Key)
	if err != nil {
		return err
	}
	defer saved.Close()
	tail, err := io.ReadAll(io.NewSectionReader(saved, max(file.SizeBytes-trailerSearchBytes, 0), trailerSearchBytes))
	if err != nil {
		return err
	}
	if !bytes.Contains(tail, []byte(pdfTrailer)) {
		return apperror.UnsupportedMediaType("file is a truncated PDF: it does not end with %s", pdfTrailer)
	}
	return nil
}
