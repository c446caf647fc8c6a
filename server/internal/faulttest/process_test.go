package faulttest

import (
	"bufio"
	"encoding/json"
	"fmt"
	"net/http"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"runtime/debug"
	"slices"
	"strconv"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"setcall/server/internal/servertest"
	"setcall/server/internal/sockettest"
)

const pollInterval = 10 * time.Millisecond

var binaryPath string

func TestMain(m *testing.M) {
	directory, err := os.MkdirTemp("", "setcall-faulttest")
	if err == nil {
		binaryPath = filepath.Join(directory, "setcall")
		err = buildBinary()
	}
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
	goleak.VerifyTestMain(m, goleak.Cleanup(func(exitCode int) {
		if err := os.RemoveAll(directory); err != nil {
			fmt.Fprintln(os.Stderr, err)
		}
		os.Exit(exitCode)
	}))
}

// buildBinary enables the race detector when the tests run under it.
func buildBinary() error {
	buildInfo, _ := debug.ReadBuildInfo()
	isRaceEnabled := slices.Contains(buildInfo.Settings, debug.BuildSetting{Key: "-race", Value: "true"})
	output, err := exec.Command("go", "build", "-buildvcs=false", fmt.Sprintf("-race=%t", isRaceEnabled),
		"-o", binaryPath, "setcall/server/cmd/setcall").CombinedOutput()
	if err != nil {
		return fmt.Errorf("go build: %w\n%s", err, output)
	}
	return nil
}

// process is `setcall serve`. Each start binds new ports.
type process struct {
	environment []string
	command     *exec.Cmd
	exited      chan struct{}

	mutex     sync.Mutex
	log       strings.Builder
	addresses listeningRecord
}

type listeningRecord struct {
	Message        string `json:"msg"`
	Address        string `json:"address"`
	MetricsAddress string `json:"metricsAddress"`
}

func startProcess(t *testing.T, environment []string) *process {
	t.Helper()
	p := &process{environment: environment}
	p.start(t)
	t.Cleanup(func() {
		p.kill()
		log := p.getLog()
		require.NotContains(t, log, "DATA RACE")
		require.NotContains(t, log, "panic")
		if t.Failed() {
			t.Logf("end of the server log:\n%s", log[max(0, len(log)-4096):])
		}
	})
	return p
}

func (p *process) start(t *testing.T) {
	t.Helper()
	command, exited, listening := exec.Command(binaryPath, "serve"), make(chan struct{}), make(chan struct{})
	command.Env = p.environment
	output, err := command.StderrPipe()
	require.NoError(t, err)
	command.Stdout = command.Stderr
	require.NoError(t, command.Start())
	p.command, p.exited = command, exited
	go func() {
		defer close(exited)
		for lines := bufio.NewScanner(output); lines.Scan(); {
			if p.recordLogLine(lines.Text()) {
				close(listening)
			}
		}
		_ = command.Wait() // Tests read the outcome from ProcessState.
	}()
	select {
	case <-listening:
	case <-exited:
		require.FailNow(t, "the server exited at start", p.getLog())
	}
}

func (p *process) recordLogLine(line string) (isListening bool) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.log.WriteString(line + "\n")
	var record listeningRecord
	if json.Unmarshal([]byte(line), &record) != nil || record.Message != "listening" {
		return false
	}
	p.addresses = record
	return true
}

// kill is `kill -9`.
func (p *process) kill() {
	_ = p.command.Process.Kill() // It fails only if the process has exited.
	<-p.exited
}

func (p *process) getLog() string {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.log.String()
}

func (p *process) getAddresses() listeningRecord {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	return p.addresses
}

func (p *process) getURL() string {
	return "http://" + p.getAddresses().Address
}

func (p *process) getReadinessStatus(t *testing.T) int {
	t.Helper()
	return sendGet(t, p.getURL()+"/readyz").Status
}

func (p *process) getMetric(t *testing.T, name string) float64 {
	t.Helper()
	metrics := sendGet(t, "http://"+p.getAddresses().MetricsAddress+"/metrics").Body
	match := regexp.MustCompile(`(?m)^` + name + ` (\S+)$`).FindSubmatch(metrics)
	require.NotNil(t, match, "no metric %s", name)
	value, err := strconv.ParseFloat(string(match[1]), 64)
	require.NoError(t, err)
	return value
}

// sendGet closes its connection, which would otherwise hold a goroutine at both ends.
func sendGet(t *testing.T, url string) servertest.Response {
	t.Helper()
	client := servertest.Client{BaseURL: url, Header: http.Header{"Connection": {"close"}}}
	return client.Send(t, "GET", "", nil)
}

// waitUntil polls on the test's goroutine, so condition may use require.
func waitUntil(t *testing.T, description string, condition func() bool) {
	t.Helper()
	for deadline := time.Now().Add(sockettest.Timeout); !condition(); time.Sleep(pollInterval) {
		require.True(t, time.Now().Before(deadline), "timeout waiting until %s", description)
	}
}
