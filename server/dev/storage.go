package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"path/filepath"

	"gorm.io/gorm"

	"novalane/server/dev/scratchdb"
	"novalane/server/internal/config"
	"novalane/server/internal/database"
)

const poolSize = 8

// storage is the dev server's database and media directory.
type storage struct {
	db             *gorm.DB
	settings       config.Database
	mediaDirectory string
	scratch        scratchdb.Database
	isTemporary    bool
}

func openStorage(ctx context.Context, isTemporary bool) (*storage, error) {
	opened := &storage{isTemporary: isTemporary}
	if err := opened.createResources(ctx); err != nil {
		return nil, err
	}
	opened.settings = config.Database{URL: opened.scratch.URL, PoolSize: poolSize}
	db, err := database.Open(opened.settings.URL, poolSize)
	if err != nil {
		return nil, err
	}
	opened.db = db
	if err := database.Migrate(ctx, db); err != nil {
		opened.close()
		return nil, err
	}
	return opened, nil
}

func (s *storage) createResources(ctx context.Context) (err error) {
	if s.isTemporary {
		if s.scratch, err = scratchdb.CreateTemporary(ctx); err != nil {
			return err
		}
		s.mediaDirectory, err = os.MkdirTemp("", "novalane-media-")
		return err
	}
	if s.scratch, err = scratchdb.Ensure(ctx, "dev"); err != nil {
		return err
	}
	// The directory is outside the checkout because it must last as long as the database does.
	cacheDirectory, err := os.UserCacheDir()
	s.mediaDirectory = filepath.Join(cacheDirectory, "novalane", "dev-media")
	return err
}

func (s *storage) close() {
	err := database.Close(s.db)
	if s.isTemporary {
		err = errors.Join(err, s.scratch.Drop(context.Background()), os.RemoveAll(s.mediaDirectory))
	}
	if err != nil {
		fmt.Fprintln(os.Stderr, "close storage:", err)
	}
}
